import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALES } from '@/constants/accessibility';
import { useColors } from '@/hooks/theme/use-colors';
import { fontFamilies, typography } from '@/theme.config';

type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a frame. In a sheet it uses the input that moves the sheet above the keyboard. */
export function TextInput(props: TextInputProps) {
  const colors = useColors();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    isInSheet ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      placeholderTextColor={colors['content-muted']}
      maxFontSizeMultiplier={MAX_FONT_SCALES.default}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: props.multiline ? 120 : 46,
        paddingVertical: 12,
        paddingHorizontal: 0,
        color: colors.content,
        fontFamily: fontFamilies.inter,
        fontSize: typography.body.size,
        // A line height misaligns a single-line input on iOS.
        lineHeight: props.multiline ? typography.body.lineHeight : undefined,
      }}
      {...props}
    />
  );
}
