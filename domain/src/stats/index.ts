export * from './boostedStats.ts';
export * from './combatStats.ts';
export * from './cpMultiplier.ts';
export * from './findLevels.ts';
export * from './powerUpCost.ts';
