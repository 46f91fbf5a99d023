export * from './gameEvent.ts';
