export * from './components/fields';
export { IvBar } from './components/IvBar';
export * from './hooks/useFieldErrorTexts';
export { useToday } from './hooks/useToday';
export { changeSpecies } from './utils/changeSpecies';
export * from './utils/formValues';
export * from './utils/ivFields';
