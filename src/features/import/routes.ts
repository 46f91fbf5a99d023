import type { Routes } from '../../navigation/types';
import type { SpeciesPickerResult } from '../collection';
import { ScreenshotImportScreen } from './screens/ScreenshotImportScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    ScreenshotImport: SpeciesPickerResult | undefined;
  }
}

export const importRoutes = {
  ScreenshotImport: {
    component: ScreenshotImportScreen,
    link: { tab: 'collection', path: 'import' },
  },
} satisfies Routes;
