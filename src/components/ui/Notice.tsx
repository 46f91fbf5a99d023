import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, spacing, type ToneName, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  detail?: string;
  icon: IconComponent;
  tone?: ToneName;
  /** Shows at the end of a notice that can be pressed. Defaults to a chevron. */
  actionIcon?: IconComponent;
  onPress?(): void;
}

export function Notice({
  message,
  detail,
  icon,
  tone = 'accent',
  actionIcon = ChevronRight,
  onPress,
}: NoticeProps) {
  const styles = useStyles();
  const style = [styles.notice, { backgroundColor: useTheme().tones[tone].tint }];
  const content = (
    <>
      <Icon icon={icon} size={18} color={tone} />
      <View style={styles.texts}>
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon icon={actionIcon} size={16} color={tone} />
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, buttonBorderWidth }) => ({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.section,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.section,
    borderRadius: radius.control,
    // Where a notice and a button have the same fill, a bar at the start tells them apart.
    borderLeftWidth: 3 * buttonBorderWidth,
    borderColor: colors.text,
  },
  texts: { flex: 1, gap: 2 },
}));
