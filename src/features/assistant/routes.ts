import type { Routes } from '../../navigation/types';
import { AssistantScreen } from './screens/AssistantScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    /** `question` is asked on opening. */
    Assistant: { question?: string } | undefined;
  }
}

export const assistantRoutes = {
  Assistant: { component: AssistantScreen, link: { tab: 'guides', path: 'assistant' } },
} satisfies Routes;
