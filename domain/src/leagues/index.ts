export * from './leagueRank.ts';
