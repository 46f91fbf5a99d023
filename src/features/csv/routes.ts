import type { Routes } from '../../navigation/types';
import { CsvImportScreen } from './screens/CsvImportScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    CsvImport: undefined;
  }
}

export const csvRoutes = {
  CsvImport: { component: CsvImportScreen, link: { tab: 'collection', path: 'import-csv' } },
} satisfies Routes;
