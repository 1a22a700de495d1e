import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ComponentType, type Ref, use } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALES } from '@/constants/accessibility';
import { ColorSchemeContext, useColors } from '@/hooks/theme/use-colors';
import { fontFamilies, typography } from '@/theme.config';

type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

const BASE_STYLE = {
  flex: 1,
  minWidth: 0,
  paddingHorizontal: 0,
  fontFamily: fontFamilies.inter,
  fontSize: typography.body.size,
};
// A line height would misalign it on iOS.
const SINGLE_LINE_STYLE = { minHeight: 46, paddingVertical: 12 };
// A margin, because scrolled text shows through padding and would touch the frame.
const MULTILINE_STYLE = {
  minHeight: 96,
  marginVertical: 12,
  paddingVertical: 0,
  lineHeight: typography.body.lineHeight,
};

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
      cursorColor={colors['accent-content']}
      selectionHandleColor={colors['accent-content']}
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALES.default}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[
        BASE_STYLE,
        props.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE,
        { color: colors.content },
      ]}
      {...props}
    />
  );
}
