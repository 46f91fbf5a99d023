export * from './encounterCp.ts';
export * from './guide.ts';
export * from './guideLabels.ts';
export * from './searchGuides.ts';
