export { CounterRow } from './components/CounterRow';
export { useBosses, useBossesRefresh } from './hooks/useBosses';
export { useBossTexts } from './hooks/useBossTexts';
export { useCopySearch } from './hooks/useCopySearch';
export { useOwnedTeam } from './hooks/useOwnedTeam';
