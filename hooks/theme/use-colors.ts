import { createContext, use } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The colours of the nearest ThemeScope, for props that take no class name. */
export function useColors(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}
