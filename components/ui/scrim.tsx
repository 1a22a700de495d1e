import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { PALETTES } from '@/constants/theme';

const { background } = PALETTES.dark;
const GRADIENTS = {
  'status-bar': { colors: [`${background}73`, `${background}00`] },
  caption: {
    colors: [`${background}00`, `${background}B3`, `${background}F2`],
    locations: [0, 0.33, 1],
  },
  'fade-out': { colors: [`${background}00`, `${background}B3`, background] },
} as const;

/** Fills its parent with a gradient that keeps light text readable on a picture. */
export function Scrim({ variant }: { variant: keyof typeof GRADIENTS }) {
  return <LinearGradient {...GRADIENTS[variant]} style={StyleSheet.absoluteFill} />;
}
