import type { Routes } from '../../navigation/types';
import { AssistantScreen } from './screens/AssistantScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    /** `question` is asked on opening. A deep link cannot set it, since it spends the quota. */
    Assistant: { question?: string } | undefined;
  }
}

export const assistantRoutes = {
  Assistant: { component: AssistantScreen },
} satisfies Routes;
