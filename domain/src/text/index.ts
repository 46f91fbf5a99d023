export * from './language.ts';
export * from './normalizeSearchText.ts';
