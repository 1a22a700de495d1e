import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="-mt-2">
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
