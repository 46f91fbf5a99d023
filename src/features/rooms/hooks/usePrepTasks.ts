import { useStore } from 'zustand';
import { useServices } from '../../../services';
import { getProgressStore } from '../utils/stores';

export type PrepTask = 'heal' | 'party' | 'mega' | 'pass' | 'particles';

/** Keeps the checklist's ticks from the queue to the room, also across a restart. */
export function usePrepTasks(ticketId: string) {
  const store = getProgressStore(useServices());
  const progress = useStore(store);
  const completedTasks = progress.ticketId === ticketId ? progress.completedTasks : [];
  return {
    isCompleted: (task: PrepTask) => completedTasks.includes(task),
    setCompleted(task: PrepTask, isCompleted: boolean) {
      const otherTasks = completedTasks.filter(other => other !== task);
      store.setState({
        ticketId,
        completedTasks: isCompleted ? [...otherTasks, task] : otherTasks,
      });
    },
  };
}
