import type { ComponentProps } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { IconName, Tone } from '@/constants/theme';

interface SettingsRowProps extends ComponentProps<typeof ListRow> {
  icon: IconName;
  tone?: Tone;
}

export function SettingsRow({ icon, tone = 'neutral', ...rowProps }: SettingsRowProps) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size={36} />} {...rowProps} />;
}
