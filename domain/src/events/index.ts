export * from './eventTypeLabels.ts';
export * from './filterEvents.ts';
export * from './gameEvent.ts';
export * from './groupEvents.ts';
export * from './resolveEvent.ts';
export * from './weekendPlan.ts';
export * from './weeklyBrief.ts';
