export * from './catchCp.ts';
export * from './raidBoss.ts';
export * from './raidTier.ts';
