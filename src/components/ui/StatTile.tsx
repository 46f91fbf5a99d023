import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  icon?: IconComponent;
  isHighlighted?: boolean;
}

/** One figure. Put tiles in `<Row wrap align="stretch">`; they share its width. */
export function StatTile({ label, value, detail, icon, isHighlighted }: StatTileProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Row gap="xs">
        {icon && <Icon icon={icon} size={14} color="secondary" />}
        <Text variant="caption" color="secondary" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text variant="figure" isTabular color={isHighlighted ? 'accent' : 'primary'}>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, radius }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    gap: 2,
    padding: spacing.m,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  highlighted: { backgroundColor: tones.accent.tint },
  label: { flexShrink: 1 },
}));
