import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { RankedCounter } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Badge, Column, ListRow, ProgressBar, Row, Text } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useFormat } from '../../../i18n';
import { formatShare } from '../utils/formatShare';
import { listEliteMoves } from '../utils/listEliteMoves';

export const COUNTER_TILE_SIZE = 46;
const RANK_WIDTH = 20;
/** The no-break space keeps the dot from starting a line. */
const MOVE_SEPARATOR = '\u00a0· ';

interface CounterRowProps {
  counter: RankedCounter;
  rank?: number;
  /** The score as a share of the best counter. */
  share?: number;
  /** The CP of a saved creature, shown below its `share`. */
  cp?: number | null;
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

interface ShareBarProps {
  share: number;
  cp?: number | null;
  /** Takes a line of its own below the name, in place of a column at the end of the row. */
  isFullWidth: boolean;
}

function ShareBar({ share, cp, isFullWidth }: ShareBarProps) {
  const { t } = useTranslation('raids');
  const { formatNumber } = useFormat();
  const percent = formatShare(share);
  const align = isFullWidth ? 'left' : 'right';
  return (
    <Column gap="xs" style={isFullWidth ? styles.fullWidthShare : styles.share}>
      <Column accessible aria-label={t('counters.share', { percent })} gap="xs">
        <Text variant="label" align={align} isTabular>
          {percent}
        </Text>
        <ProgressBar fraction={share} />
      </Column>
      {typeof cp === 'number' && (
        <Text variant="caption" color="secondary" align={align}>
          {t('cp', { value: formatNumber(cp) })}
        </Text>
      )}
    </Column>
  );
}

export function CounterRow({
  counter,
  rank,
  share,
  cp,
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
  const moveTexts = [
    hiddenPowerType ? `${formatMove(fast)} (${getTypeName(hiddenPowerType)})` : formatMove(fast),
    !maxBattle && formatMove(charged),
    maxBattle?.role === 'attacker' &&
      t('counters.maxAttack', { type: getTypeName(maxBattle.moveType) }),
  ];
  const hasLargeText = useHasLargeText();
  const shareBar =
    share === undefined ? undefined : <ShareBar share={share} cp={cp} isFullWidth={hasLargeText} />;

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
          {hasLargeText && shareBar}
        </>
      }
      subtitle={moveTexts.filter(Boolean).join(MOVE_SEPARATOR)}
      trailing={hasLargeText ? null : shareBar}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ share: { minWidth: 54 }, fullWidthShare: { width: '100%' } });
