export * from './createCatalog.ts';
export * from './types.ts';
