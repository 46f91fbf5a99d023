import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | null;
  placeholder: string;
  error?: string;
  leading?: ReactNode;
  icon?: IconComponent;
  isDisabled?: boolean;
  onPress(): void;
}

/** Looks like a `TextField` and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  error,
  leading,
  icon = ChevronDown,
  isDisabled,
  onPress,
}: SelectFieldProps) {
  const styles = useStyles();
  const valueColor = value === null ? 'secondary' : 'primary';

  function openPicker() {
    // The keyboard would cover the picker.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        disabled={isDisabled}
        onPress={openPicker}
        style={[styles.box, isDisabled && styles.disabled, error !== undefined && styles.invalid]}
      >
        {leading}
        <Text color={isDisabled ? 'disabled' : valueColor} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon icon={icon} size={18} color={isDisabled ? 'disabled' : 'secondary'} />
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, radius, borderWidth }) => ({
  field: { gap: 6 },
  box: {
    minHeight: MIN_TOUCH_SIZE + 2 * borderWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.section,
    paddingHorizontal: 14,
    paddingVertical: spacing.s,
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.border,
  },
  disabled: { borderStyle: 'dashed' },
  invalid: { borderColor: tones.danger.strong },
  value: { flex: 1 },
}));
