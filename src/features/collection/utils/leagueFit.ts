import {
  type CollectionEntry,
  getKnownIvs,
  getLeagueRank,
  getLevelCap,
  type League,
  LEAGUE_CP_CAPS,
  LEAGUES,
} from '../../../../domain/src';

const MIN_SHARE_OF_CAP = 0.98;

/** Returns the league whose cap a creature is just under, since it was probably built for it. */
export function findLeagueFit({
  creature,
  species,
}: CollectionEntry): { league: League; rank: number } | undefined {
  const { cp } = creature;
  const ivs = getKnownIvs(creature);
  const league = LEAGUES.find(candidate => {
    const cpCap = LEAGUE_CP_CAPS[candidate];
    return cp !== null && cpCap !== null && cp <= cpCap && cp >= cpCap * MIN_SHARE_OF_CAP;
  });
  if (!league || !species || !ivs) {
    return undefined;
  }
  const { rank } = getLeagueRank({
    baseStats: species,
    ivs,
    cpCap: LEAGUE_CP_CAPS[league],
    levelCap: getLevelCap(creature),
  });
  return { league, rank };
}
