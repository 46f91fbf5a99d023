import { Box, ListItemButton, Typography } from '@mui/material';
import {
  ArrowDownUp,
  BookOpen,
  Calendar,
  History,
  LayoutGrid,
  LogOut,
  LucideProvider,
  Swords,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useGetIdentity, useLogout } from 'react-admin';
import { NavLink, ScrollRestoration } from 'react-router-dom';
import { CatalogProvider } from '../catalog/CatalogProvider.tsx';
import { Brand } from './Brand.tsx';

const LINKS = [
  { path: '/events', label: 'Events', Icon: Calendar },
  { path: '/bosses', label: 'Raid bosses', Icon: Swords },
  { path: '/guides', label: 'Guides', Icon: BookOpen },
  { path: '/catalog', label: 'Catalog', Icon: LayoutGrid },
  { path: '/changes', label: 'History', Icon: History },
  { path: '/transfer', label: 'Import and export', Icon: ArrowDownUp },
];

const NAVIGATION_STYLE = {
  display: 'flex',
  flexFlow: { xs: 'row wrap', md: 'column' },
  flex: 'none',
  gap: 0.5,
  p: 1.5,
  width: { md: 224 },
  height: { md: '100vh' },
  position: { md: 'sticky' },
  top: 0,
  bgcolor: 'background.paper',
  borderRight: 1,
  borderColor: 'divider',
};

const LINK_STYLE = {
  flex: 'none',
  gap: 1.5,
  px: 1.5,
  minHeight: 44,
  borderRadius: 1,
  color: 'text.secondary',
  fontSize: 15,
  fontWeight: 600,
  '&.active': { color: 'primary.main', bgcolor: 'action.hover' },
};

export function Layout({ children }: { children: ReactNode }) {
  const { identity } = useGetIdentity();
  const logOut = useLogout();

  return (
    <LucideProvider size={18} strokeWidth={1.8}>
      <ScrollRestoration />
      <Box sx={{ display: { md: 'flex' } }}>
        <Box component="nav" sx={NAVIGATION_STYLE}>
          <Box sx={{ p: 1, mb: 1.5, width: '100%' }}>
            <Brand />
          </Box>
          {LINKS.map(({ path, label, Icon }) => (
            <ListItemButton key={path} component={NavLink} to={path} role="link" sx={LINK_STYLE}>
              <Icon size={20} />
              {label}
            </ListItemButton>
          ))}
          <Typography
            noWrap
            variant="body2"
            color="textSecondary"
            sx={{ my: 'auto', mb: { md: 0 }, px: 1.5 }}
          >
            {identity?.fullName}
          </Typography>
          <ListItemButton onClick={() => logOut()} sx={LINK_STYLE}>
            <LogOut size={20} />
            Sign out
          </ListItemButton>
        </Box>
        <Box
          component="main"
          sx={{ flex: 1, minWidth: 0, maxWidth: 1240, mx: 'auto', p: { xs: 2, md: 3 } }}
        >
          <CatalogProvider>{children}</CatalogProvider>
        </Box>
      </Box>
    </LucideProvider>
  );
}
