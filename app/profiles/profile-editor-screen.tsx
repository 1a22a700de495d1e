import { ProfileForm } from '@/components/profiles/profile-form';
import { useStoredDraft } from '@/hooks/profiles/use-profile-form';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>) {
  const storedDraft = useStoredDraft();
  return (
    storedDraft && (
      <ProfileForm storedDraft={storedDraft} isReelFocused={route.params?.isReelFocused} />
    )
  );
}
