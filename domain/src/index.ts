export * from './appraisal/index.ts';
export * from './catalog/index.ts';
export * from './collection/index.ts';
export * from './events/index.ts';
export * from './leagues/index.ts';
export * from './raids/index.ts';
export * from './stats/index.ts';
export * from './text/index.ts';
