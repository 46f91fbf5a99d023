export * from './artworkStyle.ts';
export * from './bundledCatalog.ts';
export * from './createCatalog.ts';
export * from './evolutions.ts';
export * from './searchSpecies.ts';
export * from './typeChart.ts';
export * from './types.ts';
