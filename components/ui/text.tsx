import type { Ref } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';

import { MAX_FONT_SCALES } from '@/constants/accessibility';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';
import { mergeClassNames } from '@/lib/theme/class-names';

const VARIANT_CLASSES = {
  time: 'font-archivo-heavy text-time tracking-[-1px]',
  display: 'font-archivo-heavy text-display tracking-[-0.6px]',
  title: 'font-archivo text-title tracking-[-0.3px]',
  heading: 'font-archivo text-heading',
  body: 'font-inter text-body',
  'body-strong': 'font-inter-strong text-body',
  small: 'font-inter text-small',
  'small-strong': 'font-inter-strong text-small',
  badge: 'font-inter-strong text-overline',
  overline: 'font-inter-strong text-overline uppercase tracking-[0.7px]',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

const LARGE_VARIANTS: TextVariant[] = ['time', 'display', 'title'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'content',
  className,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <NativeText
      // React Native does not measure mounted text again when the system text size changes.
      key={fontScale}
      maxFontSizeMultiplier={
        MAX_FONT_SCALES[LARGE_VARIANTS.includes(variant) ? 'compact' : 'default']
      }
      className={mergeClassNames(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
