export * from './CreatureArtwork';
export * from './CreatureTile';
export * from './TypeChip';
export * from './typeIcons';
export * from './usePrimaryType';
