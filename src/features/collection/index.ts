export { CollectionPlaceholder } from './components/CollectionPlaceholder';
export { CreatureBadges } from './components/CreatureBadges';
export * from './components/fields';
export { useCollectionEdits } from './hooks/useCollectionEdits';
export * from './hooks/useFieldErrorTexts';
export type { SpeciesPickerResult } from './hooks/useSpeciesPicker';
export { useToday } from './hooks/useToday';
export { changeSpecies } from './utils/changeSpecies';
export * from './utils/formValues';
