import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, spacing, type Theme, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getColors({ colors, tones }: Theme, variant: ButtonVariant, isDisabled?: boolean) {
  if (isDisabled) {
    const backgroundColor = variant === 'text' ? undefined : colors.disabledFill;
    return { color: colors.disabledText, backgroundColor };
  }
  return {
    primary: { color: colors.onAccentFill, backgroundColor: colors.accentFill },
    secondary: { color: tones.accent.strong, backgroundColor: tones.accent.tint },
    danger: { color: tones.danger.strong, backgroundColor: tones.danger.tint },
    text: { color: tones.accent.strong, backgroundColor: undefined },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { color, backgroundColor } = getColors(useTheme(), variant, isDisabled);
  return (
    <Touchable
      onPress={isLoading ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant !== 'text' && styles.bordered,
        isDisabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 16 : 18} tintColor={color} />
      )}
      <Text variant={isCompact ? 'label' : 'item'} align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(theme => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: theme.radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: spacing.m },
  bordered: { borderWidth: theme.buttonBorderWidth, borderColor: theme.colors.accentFill },
  disabled: { borderStyle: 'dashed', borderColor: theme.colors.disabledText },
  label: { flexShrink: 1 },
}));
