import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a toggle, or marks a menu whose value is not the default. */
  isSelected?: boolean;
  /** The chip opens a sheet of options. */
  isMenu?: boolean;
  icon?: IconComponent;
}

export function Chip({ label, onPress, isSelected, isMenu, icon }: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? colors.onAccentFill : colors.textSecondary;
  const isToggle = isSelected !== undefined && !isMenu;
  return (
    <Touchable
      onPress={onPress}
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} tintColor={color} />}
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
        {isMenu && <Icon icon={ChevronDown} size={14} tintColor={color} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of the screen. Its parent has the screen margin. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radius, borderWidth }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.l },
  rowContent: { gap: spacing.s, paddingHorizontal: spacing.l },
}));
