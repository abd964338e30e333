import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { useInputStyles } from './inputStyles';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A themed TextInput without a visible label. Pass `aria-label`. */
export function InputBox({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputStyles.text, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 136, textAlignVertical: 'top' },
});
