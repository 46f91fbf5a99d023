export * from './CaughtDateField';
export * from './IvField';
export * from './LevelField';
export * from './MoveFields';
export * from './NumberField';
export * from './SpeciesField';
export * from './SpeciesFormField';
export * from './StatusField';
