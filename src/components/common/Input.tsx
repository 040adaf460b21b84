import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { fontFamilies, spacing } from '../../styles/theme';
import { InputFrame, type InputFrameProps } from './InputFrame';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isMonospace?: boolean;
  fill?: InputFrameProps['fill'];
}

/** A themed text input without a label. Forms use `TextField`. */
export function Input({
  leading,
  trailing,
  isInvalid,
  isMonospace,
  fill,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps) {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} fill={fill}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            color:
              inputProps.editable === false
                ? colors.textSecondary
                : colors.text,
          },
          !trailing && styles.trailingInset,
          isMonospace && styles.monospace,
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  trailingInset: { paddingRight: spacing.md },
  monospace: { fontFamily: fontFamilies.monospace },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
