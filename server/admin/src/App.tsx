import { QueryClient } from '@tanstack/react-query';
import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { authProvider } from './api/authProvider.ts';
import { dataProvider } from './api/dataProvider.ts';
import { bossPages } from './bosses/bossPages.tsx';
import { CatalogPage } from './catalog/CatalogPage.tsx';
import { ChangeList } from './changes/ChangeList.tsx';
import { eventPages } from './events/eventPages.tsx';
import { guidePages } from './guides/guidePages.tsx';
import { Layout } from './layout/Layout.tsx';
import { LoginPage } from './layout/LoginPage.tsx';
import { darkTheme, lightTheme } from './theme.ts';
import { TransferPage } from './transfer/TransferPage.tsx';

// A background refetch would reset an open form, and a paused request would hide a lost connection.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, refetchOnWindowFocus: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

export function App() {
  return (
    <Admin
      title="Dexday Editor"
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      layout={Layout}
      loginPage={LoginPage}
      theme={lightTheme}
      darkTheme={darkTheme}
      requireAuth
      disableTelemetry
    >
      <Resource name="events" {...eventPages} />
      <Resource name="bosses" {...bossPages} />
      <Resource name="guides" {...guidePages} />
      <Resource name="changes" list={ChangeList} />
      <CustomRoutes>
        <Route path="/catalog" element={<CatalogPage />} />
        <Route path="/transfer" element={<TransferPage />} />
      </CustomRoutes>
    </Admin>
  );
}
