export { CounterRow } from './components/CounterRow';
export { OwnedCopiesText } from './components/OwnedCopiesText';
export { WeeklySuggestions } from './components/WeeklySuggestions';
export { useBosses, useBossesRefresh } from './hooks/useBosses';
export { useBossTexts } from './hooks/useBossTexts';
export { useCopySearch } from './hooks/useCopySearch';
export { useOwnedTeam } from './hooks/useOwnedTeam';
export { CounterGroups } from './components/CounterGroups';
