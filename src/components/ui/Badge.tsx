import { View } from 'react-native';
import { createStyles, type ToneName, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().tones[tone].tint }]}>
      {icon && <Icon icon={icon} size={12} color={tone} isBold />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(theme => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: theme.radius.badge,
  },
  label: { flexShrink: 1 },
}));
