import { useStore } from 'zustand';
import type { TrainerProfile } from '../../../../domain/src';
import { useServices } from '../../../services';
import { getProfileStore } from '../utils/stores';

export function useTrainerProfile(): TrainerProfile | null {
  return useStore(getProfileStore(useServices()), state => state.profile);
}
