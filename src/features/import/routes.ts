import type { Routes } from '../../navigation/types';
import { ScreenshotImportScreen } from './screens/ScreenshotImportScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    ScreenshotImport: undefined;
  }
}

export const importRoutes = {
  ScreenshotImport: {
    component: ScreenshotImportScreen,
    link: { tab: 'collection', path: 'import' },
  },
} satisfies Routes;
