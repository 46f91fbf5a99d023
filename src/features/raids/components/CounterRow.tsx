import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { RankedCounter } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Badge, Column, ListRow, ProgressBar, Row, Text } from '../../../components/ui';
import { listEliteMoves } from '../utils/listEliteMoves';
import { formatShare } from '../utils/formatShare';

export const COUNTER_TILE_SIZE = 46;
const RANK_WIDTH = 20;

interface CounterRowProps {
  counter: RankedCounter;
  rank?: number;
  /** The score as a share of the best counter. */
  share?: number;
  /** Text before the moves, such as the CP of a saved creature. */
  detail?: string;
  isOwned?: boolean;
  isEstimate?: boolean;
  /** Adds an asterisk to elite moves. The list explains it in a footnote. */
  marksEliteMoves?: boolean;
  onPress?(): void;
}

/** Puts `rank` before the tile in `children`. */
export function RankedTile({
  rank,
  isMuted,
  children,
}: PropsWithChildren<{ rank?: number; isMuted?: boolean }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs">
      {rank !== undefined && (
        <Text
          variant="label"
          color={isMuted ? 'secondary' : 'accent'}
          style={{ minWidth: RANK_WIDTH * fontScale }}
        >
          {rank}
        </Text>
      )}
      {children}
    </Row>
  );
}

function ShareBar({ share }: { share: number }) {
  const { t } = useTranslation('raids');
  const percent = formatShare(share);
  return (
    <Column accessible aria-label={t('counters.share', { percent })} gap="xs" style={styles.share}>
      <Text variant="label" align="right" isTabular>
        {percent}
      </Text>
      <ProgressBar fraction={share} />
    </Column>
  );
}

export function CounterRow({
  counter,
  rank,
  share,
  detail,
  isOwned,
  isEstimate,
  marksEliteMoves,
  onPress,
}: CounterRowProps) {
  const { t } = useTranslation(['raids', 'common']);
  const catalog = useCatalog();
  const { getSpeciesName, getMoveName, getTypeName } = useGameNames();
  const { fast, charged, hiddenPowerType, maxBattle } = counter;
  const eliteMoves = marksEliteMoves ? listEliteMoves(catalog, counter) : [];
  const formatMove = (moveId: string) =>
    getMoveName(moveId) + (eliteMoves.includes(moveId) ? '*' : '');
  const details = [
    detail,
    hiddenPowerType ? `${formatMove(fast)} (${getTypeName(hiddenPowerType)})` : formatMove(fast),
    !maxBattle && formatMove(charged),
    maxBattle?.role === 'attacker' &&
      t('counters.maxAttack', { type: getTypeName(maxBattle.moveType) }),
  ];

  return (
    <ListRow
      leading={
        <RankedTile rank={rank}>
          <CreatureTile species={counter} size={COUNTER_TILE_SIZE} />
        </RankedTile>
      }
      title={getSpeciesName(counter)}
      titleAccessory={
        <>
          {counter.shadow && <Badge tone="shadow" label={t('common:status.shadow')} />}
          {maxBattle?.gigantamax && <Badge tone="danger" label={t('common:status.gigantamax')} />}
          {isOwned && <Badge tone="success" icon={Check} label={t('counters.owned')} />}
          {isEstimate && <Badge label={t('counters.estimate')} />}
        </>
      }
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={share === undefined ? undefined : <ShareBar share={share} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ share: { minWidth: 48 } });
