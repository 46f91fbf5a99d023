export * from './creature.ts';
