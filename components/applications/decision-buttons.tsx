import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import {
  type TransitionTarget,
  useApplicationTransition,
} from '@/hooks/applications/use-application-transition';

export function DecisionButtons(target: TransitionTarget) {
  const { t } = useTranslation();
  const accept = useApplicationTransition(target, 'accept');
  const reject = useApplicationTransition(target, 'reject');
  const { name } = target;
  return (
    <View className="grow basis-52 flex-row gap-2">
      <Button
        isCompact
        variant="secondary"
        label={t('applications.reject.action')}
        accessibilityLabel={t('applications.reject.label', { name })}
        isLoading={reject.isPending}
        isDisabled={accept.isPending}
        onPress={reject.requestTransition}
        className="flex-1"
      />
      <Button
        isCompact
        label={t('applications.accept.action')}
        accessibilityLabel={t('applications.accept.label', { name })}
        isLoading={accept.isPending}
        isDisabled={reject.isPending}
        onPress={accept.requestTransition}
        className="flex-1"
      />
    </View>
  );
}
