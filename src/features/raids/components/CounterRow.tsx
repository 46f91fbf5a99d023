import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { RankedCounter } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Badge, Column, ListRow, ProgressBar, Row, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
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

function ShareBar({ share, cp }: { share: number; cp?: number | null }) {
  const { t } = useTranslation('raids');
  const { formatNumber } = useFormat();
  const percent = formatShare(share);
  return (
    <Column gap="xs" style={styles.share}>
      <Column accessible aria-label={t('counters.share', { percent })} gap="xs">
        <Text variant="label" align="right" isTabular maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {percent}
        </Text>
        <ProgressBar fraction={share} />
      </Column>
      {typeof cp === 'number' && (
        <Text
          variant="caption"
          color="secondary"
          align="right"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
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
      subtitle={moveTexts.filter(Boolean).join(MOVE_SEPARATOR)}
      trailing={share === undefined ? undefined : <ShareBar share={share} cp={cp} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ share: { minWidth: 54 } });
