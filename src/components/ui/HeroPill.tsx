import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface HeroPillProps {
  label: string;
  icon?: IconComponent;
  isLive?: boolean;
}

export function HeroPill({ label, icon, isLive }: HeroPillProps) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      {isLive ? <View style={styles.dot} /> : icon && <Icon icon={icon} size={14} color="onHero" />}
      <Text variant="label" color="onHero" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.s,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.heroPill,
  },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: colors.heroLiveDot },
  label: { flexShrink: 1 },
}));
