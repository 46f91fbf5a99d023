export * from './encounterCp.ts';
export * from './guide.ts';
export * from './searchGuides.ts';
