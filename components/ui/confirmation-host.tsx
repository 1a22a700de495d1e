import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { dismissConfirmation, useConfirmationStore } from '@/lib/feedback/confirmation-store';

export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    onConfirm,
  } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={dismissConfirmation}
    >
      <ThemeScope className="flex-1 bg-black/60">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center px-6 py-16"
        >
          <View
            role="alertdialog"
            aria-label={title}
            className="gap-2 rounded-sheet border border-outline bg-surface p-5"
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="content-muted" className="mb-3">
              {message}
            </Text>
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => {
                dismissConfirmation();
                onConfirm();
              }}
            />
            <Button variant="plain" label={cancelLabel} onPress={dismissConfirmation} />
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}
