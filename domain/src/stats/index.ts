export * from './combatStats.ts';
export * from './cpMultiplier.ts';
