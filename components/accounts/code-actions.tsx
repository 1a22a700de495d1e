import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '@/components/ui/link-button';

interface CodeActionsProps {
  isSending: boolean;
  onResend: () => void;
  onChangeEmail: () => void;
}

/** The two remedies for a code that did not arrive. */
export function CodeActions({ isSending, onResend, onChangeEmail }: CodeActionsProps) {
  const { t } = useTranslation();
  return (
    <View className="-my-1 flex-row flex-wrap justify-around gap-x-4">
      <LinkButton
        label={t('accounts.code.resend')}
        onPress={() => {
          if (!isSending) onResend();
        }}
      />
      <LinkButton label={t('accounts.code.changeEmail')} onPress={onChangeEmail} />
    </View>
  );
}
