import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { typography, useTheme } from '@app/theme';

import { MAX_FONT_SCALE } from '../Text';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

/** An undecorated text input in the theme's colours. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.form,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
