export * from './leagueRank.ts';
export * from './leagueStandings.ts';
