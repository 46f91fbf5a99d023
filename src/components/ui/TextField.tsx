import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { createStyles, spacing, textVariants, useTheme } from '../../theme';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A bordered input without a visible label, so it needs an `aria-label`. */
export function InputBox({
  leading,
  trailing,
  isInvalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, boxStyle]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={tones.accent.strong}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends InputBoxProps {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, ...props }: TextFieldProps) {
  return (
    <View style={useStyles().field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <InputBox aria-label={label} isInvalid={error !== undefined} {...props} />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, fonts, radius, borderWidth }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.section,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  focused: { borderColor: tones.accent.strong },
  invalid: { borderColor: tones.danger.strong },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: spacing.s,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
