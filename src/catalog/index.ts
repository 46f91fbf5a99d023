export * from './catalogStore';
export * from './useCatalogUpdates';
export * from './useGameNames';
