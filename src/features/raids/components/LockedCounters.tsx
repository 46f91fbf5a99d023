import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CounterList } from '../../../../domain/src';
import {
  Button,
  Column,
  Divider,
  IconTile,
  RowGroup,
  SkeletonBlock,
  Touchable,
} from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { spacing, useTheme } from '../../../theme';
import { COUNTER_TILE_SIZE, RankedTile } from './CounterRow';

const MAX_LOCKED_ROW_COUNT = 3;

/** Stands in for the counters that `list` lacks, and leads to the paywall. */
export function LockedCounters({ list }: { list: CounterList }) {
  const { t } = useTranslation('raids');
  const navigation = useAppNavigation();
  const { tones } = useTheme();
  const openPaywall = () => navigation.navigate('Paywall');
  const rowCount = Math.min(MAX_LOCKED_ROW_COUNT, list.counterCount - list.counters.length);
  const ranks = Array.from({ length: rowCount }, (_, index) => list.counters.length + index + 1);
  const isRankedByRole = list.counters[0]?.maxBattle !== undefined;

  return (
    <Column>
      <Divider />
      <RowGroup>
        {ranks.map(rank => (
          <Touchable
            key={rank}
            aria-label={t('counters.locked', { rank })}
            onPress={openPaywall}
            style={styles.row}
          >
            <RankedTile rank={isRankedByRole ? undefined : rank} isMuted>
              <IconTile icon={Lock} tone={tones.neutral} size={COUNTER_TILE_SIZE} />
            </RankedTile>
            <Column fill gap="s">
              <SkeletonBlock width="45%" height={12} />
              <SkeletonBlock width="65%" height={9} />
            </Column>
          </Touchable>
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon={LockOpen}
        label={t('counters.unlock', { total: list.counterCount })}
        onPress={openPaywall}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.section,
  },
});
