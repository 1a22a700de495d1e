import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { type ColorScheme, PALETTES } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/theme/use-colors';

function buildVariables(scheme: ColorScheme): Record<string, string> {
  const entries = Object.entries(PALETTES[scheme]).map(
    ([name, color]) => [`--color-${name}`, color] as const,
  );
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: buildVariables('light'), dark: buildVariables('dark') };

interface ThemeScopeProps {
  /** Defaults to the system's scheme. Content on a picture or the hero colour uses 'dark'. */
  scheme?: ColorScheme;
  className?: string;
  children: ReactNode;
}

export function ThemeScope({ scheme, className, children }: ThemeScopeProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeScheme = scheme ?? systemScheme;
  return (
    <ColorSchemeContext value={activeScheme}>
      <View className={className} style={VARIABLES[activeScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
