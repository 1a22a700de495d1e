import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { IconName, Tone } from '@/constants/theme';
import type { ApplicationState } from '@/lib/applications/application-state';

const STATE_STYLES: Record<ApplicationState, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'accent', icon: 'time-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
  filled: { tone: 'neutral', icon: 'people-outline' },
  closed: { tone: 'neutral', icon: 'lock-closed-outline' },
};

export function ApplicationBadge({ state }: { state: ApplicationState }) {
  const { t } = useTranslation();
  return <Badge {...STATE_STYLES[state]} label={t(`applications.states.${state}`)} />;
}
