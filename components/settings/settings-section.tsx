import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { IconName, Tone } from '@/constants/theme';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="-mt-2">
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

interface SettingsRowProps extends ComponentProps<typeof ListRow> {
  icon: IconName;
  tone?: Tone;
}

export function SettingsRow({ icon, tone = 'neutral', ...rowProps }: SettingsRowProps) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size={36} />} {...rowProps} />;
}
