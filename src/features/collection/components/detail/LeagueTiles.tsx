import { useTranslation } from 'react-i18next';
import type { LeagueStanding } from '../../../../../domain/src';
import { Row, StatTile } from '../../../../components/ui';

/** Players keep the top hundred spreads of a league. */
const MAX_HIGHLIGHTED_RANK = 100;
const COST_ITEMS = ['stardust', 'candy', 'candyXl'] as const;

export function LeagueTiles({ standings }: { standings: LeagueStanding[] }) {
  const { t } = useTranslation('collection');

  function listDetailLines({ isOverCap, cp, level, cost }: LeagueStanding): string[] {
    if (isOverCap) {
      return [t('leagues.overCap')];
    }
    const target = t('leagues.target', { cp, level });
    if (!cost) {
      return [target];
    }
    const costLines = COST_ITEMS.filter(item => cost[item] > 0).map(item =>
      t(`leagues.${item}`, { amount: cost[item] }),
    );
    return costLines.length > 0 ? [target, ...costLines] : [target, t('leagues.ready')];
  }

  return (
    <Row wrap align="stretch">
      {standings.map(standing => {
        const { league, rank, isTied, isOverCap } = standing;
        const name = t(`leagues.short.${league}`);
        return (
          <StatTile
            key={league}
            label={isTied ? `${name} · ${t('leagues.tied')}` : name}
            value={t('leagues.rank', { rank })}
            detail={listDetailLines(standing).join('\n')}
            isHighlighted={rank <= MAX_HIGHLIGHTED_RANK && !isOverCap}
          />
        );
      })}
    </Row>
  );
}
