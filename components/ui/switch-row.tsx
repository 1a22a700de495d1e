import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { PALETTES } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  // The dark scheme's grey is brighter than its green, and would read as on.
  const trackColor = { true: useColors().success, false: PALETTES.light['content-muted'] };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          ios_backgroundColor={trackColor.false}
          thumbColor="white"
        />
      }
    />
  );
}
