import { View } from 'react-native';
import type { CreatureType } from '../../../domain/src';
import { useGameNames } from '../../catalog';
import { useFormat } from '../../i18n';
import { createStyles, spacing, useTheme } from '../../theme';
import { Icon, Text } from '../ui';
import { TYPE_ICONS } from './typeIcons';

interface TypeChipProps {
  type: CreatureType;
  /** The damage multiplier to show after the name. */
  multiplier?: number;
}

export function TypeChip({ type, multiplier }: TypeChipProps) {
  const { strong, tint } = useTheme().types[type];
  const { formatNumber } = useFormat();
  const name = useGameNames().getTypeName(type);
  return (
    <View style={[useStyles().chip, { backgroundColor: tint }]}>
      <Icon icon={TYPE_ICONS[type]} size={14} tintColor={strong} />
      <Text variant="label" style={{ color: strong }}>
        {multiplier === undefined ? name : `${name} ${formatNumber(multiplier)}×`}
      </Text>
    </View>
  );
}

/** The emblem of a type in a small disc. */
export function TypeIcon({ type }: { type: CreatureType }) {
  const { types, colors } = useTheme();
  const label = useGameNames().getTypeName(type);
  return (
    <View style={[useStyles().disc, { backgroundColor: types[type].strong }]}>
      <Icon icon={TYPE_ICONS[type]} size={12} tintColor={colors.section} isBold label={label} />
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  disc: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
