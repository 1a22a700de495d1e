import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { SwitchField } from '@/components/ui/form/switch-field';
import { TextField } from '@/components/ui/form/text-field';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useCreateApplication } from '@/hooks/applications/use-create-application';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import type { ListingDetail, ListingOwner, OwnProfile } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { applicationFormSchema } from '@/lib/applications/application-form';
import { formatDateRange } from '@/lib/format/dates';
import { getFirstName, joinDetails } from '@/lib/format/text';
import { countVisibleCvItems } from '@/lib/profiles/cv-items';

interface ApplySheetProps {
  listing: ListingDetail;
  owner: ListingOwner;
  onClose: () => void;
}

export function ApplySheet({ listing, owner, onClose }: ApplySheetProps) {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const form = useForm({
    resolver: zodResolver(applicationFormSchema),
    defaultValues: { message: '', is_contact_shared: false },
  });
  const { mutateAsync: createApplication } = useCreateApplication(listing.id);
  const submitForm = useFormSubmit(form, (values) => createApplication(values).then(onClose));
  const ownerName = getFirstName(owner.display_name);

  return (
    <Sheet
      title={t('listings.apply.title', { title: listing.title })}
      subtitle={joinDetails(
        listing.shoot_title,
        formatDateRange(listing.start_date, listing.end_date),
      )}
      hasUnsavedChanges={form.formState.dirtyFields.message}
      onClose={onClose}
    >
      <AttachedProfile profile={profile} />
      <TextField
        multiline
        control={form.control}
        name="message"
        label={t('listings.apply.message', { name: ownerName })}
        placeholder={t(`listings.apply.messagePlaceholders.${listing.kind}`)}
        maxLength={limits.ApplicationCreate.message.max}
      />
      <SwitchField
        control={form.control}
        name="is_contact_shared"
        label={t('listings.apply.shareContact', { name: ownerName })}
        hint={t(
          profile.phone ? 'listings.apply.sharesPhoneAndEmail' : 'listings.apply.sharesEmail',
        )}
      />
      <Button
        label={t('listings.apply.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}

function AttachedProfile({ profile }: { profile: OwnProfile }) {
  const { t } = useTranslation();
  const cvItemCount = countVisibleCvItems(profile);
  const photoCount = profile.photos.length;
  const contents = joinDetails(
    profile.demo_reel && t('listings.apply.demoReel'),
    cvItemCount > 0 && t('profiles.cv.itemCount', { count: cvItemCount }),
    photoCount > 0 && t('listings.apply.photoCount', { count: photoCount }),
  );
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar user={profile} />}
        title={t('listings.apply.profileTitle')}
        subtitle={contents || t('listings.apply.emptyProfile')}
      />
    </RowGroup>
  );
}
