import { ProfileForm } from '@/components/profiles/profile-form';
import { useStoredDraft } from '@/hooks/profiles/use-profile-form';

export function ProfileEditorScreen() {
  const storedDraft = useStoredDraft();
  return storedDraft && <ProfileForm storedDraft={storedDraft} />;
}
