import type Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '@/theme.config';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof colors;
export type Palette = Record<ColorName, string>;
export type IconName = keyof typeof Ionicons.glyphMap;

function buildPalette(scheme: ColorScheme): Palette {
  const entries = Object.entries(colors).map(([name, values]) => [name, values[scheme]]);
  return Object.fromEntries(entries) as Palette;
}

export const PALETTES = { light: buildPalette('light'), dark: buildPalette('dark') };

/** Background and foreground pairs of badges, icon tiles and notices. */
export const TONES = {
  neutral: { background: 'surface-muted', foreground: 'content-muted' },
  accent: { background: 'accent-soft', foreground: 'accent-content' },
  success: { background: 'success-soft', foreground: 'success' },
  info: { background: 'info-soft', foreground: 'info' },
  danger: { background: 'danger-soft', foreground: 'danger' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

export const SCREEN_PADDING = 16;
export const HEADER_BAR_HEIGHT = 60;
