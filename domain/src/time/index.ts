export * from './calendar.ts';
export * from './durations.ts';
export * from './timeFormatter.ts';
export * from './timeZone.ts';
