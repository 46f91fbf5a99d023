export * from './creature.ts';
export * from './creatureMoves.ts';
export * from './creatureRecord.ts';
export * from './creatureStatus.ts';
export * from './creatureValues.ts';
export * from './validateCreature.ts';
