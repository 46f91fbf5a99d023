export { BossActions } from './components/BossActions';
export { QueueBanner } from './components/QueueBanner';
export { TrainerProfileRow } from './components/TrainerProfileRow';
export { useRaidTracking } from './hooks/useRaidTracking';
export { useTrainerProfileOwnership } from './hooks/useTrainerProfile';
export { clearTrainerProfile } from './utils/stores';
