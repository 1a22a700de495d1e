import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/form/text-field';
import { Sheet } from '@/components/ui/sheet';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { pastedLinkFormSchema } from '@/lib/invites/invite-forms';
import { openAppPath } from '@/lib/navigation/pending-link-store';

export function PastedLinkSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(pastedLinkFormSchema),
    defaultValues: { link: '' },
  });

  const openLink = handleSubmit(({ link: path }) => {
    Keyboard.dismiss();
    onClose();
    openAppPath(path);
  });

  async function openCopiedLink(): Promise<void> {
    setValue('link', await getStringAsync());
    await openLink();
  }

  return (
    <Sheet
      title={t('invites.paste.title')}
      subtitle={t('invites.paste.subtitle')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="link"
        label={t('invites.paste.field')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void openLink()}
      />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('invites.paste.action')}
          onPress={() => void openCopiedLink().catch(showErrorToast)}
        />
        <Button
          label={t('invites.paste.open')}
          onPress={() => void openLink()}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
