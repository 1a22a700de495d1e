import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { PALETTES } from '@/constants/theme';

const { background } = PALETTES.dark;
const GRADIENT_COLORS = {
  'status-bar': [`${background}73`, `${background}00`],
  'above-caption': [`${background}00`, `${background}A6`],
  caption: [`${background}A6`, `${background}F2`],
  'fade-out': [`${background}00`, `${background}B3`, background],
} as const;

/** Fills its parent with a gradient that keeps light text readable on a picture. */
export function Scrim({ variant }: { variant: keyof typeof GRADIENT_COLORS }) {
  return <LinearGradient colors={GRADIENT_COLORS[variant]} style={StyleSheet.absoluteFill} />;
}
