import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { pickChangedValues } from '@/lib/forms/changed-values';
import { type ProfileDraft, readDraft, writeDraft } from '@/lib/profiles/profile-draft';
import {
  buildProfileFormValues,
  profileFormSchema,
  type ProfileFormValues,
} from '@/lib/profiles/profile-form';

/** The draft that an earlier visit left, or null while it is being read. */
export function useStoredDraft(): ProfileDraft | null {
  const accountId = useOwnProfile().id;
  const [draft, setDraft] = useState<ProfileDraft | null>(null);
  useEffect(() => {
    readDraft(accountId).then(setDraft, () => setDraft({}));
  }, [accountId]);
  return draft;
}

interface ProfileFormState {
  form: UseFormReturn<ProfileFormValues>;
  draft: ProfileDraft;
  discardDraft: () => void;
}

/** The editor's form, which stores its draft on the phone after every change. */
export function useProfileForm(storedDraft: ProfileDraft): ProfileFormState {
  const profile = useOwnProfile();
  // Frozen, so that a refetch does not turn untouched fields into edits.
  const [savedValues] = useState(() => buildProfileFormValues(profile));
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { ...savedValues, ...storedDraft },
  });
  const draft = useWatch({
    control: form.control,
    compute: (values: ProfileFormValues) => pickChangedValues(values, savedValues),
  });

  useEffect(() => {
    void writeDraft(profile.id, draft);
  }, [profile.id, draft]);

  return { form, draft, discardDraft: () => form.reset(savedValues) };
}
