import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface PageProps {
  title: ReactNode;
  subtitle?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, children }: PageProps) {
  return (
    <Stack spacing={2}>
      <Row>
        <Box sx={{ flex: '1 1 260px', minWidth: 0, overflowWrap: 'anywhere' }}>
          <Typography variant="h1">{title}</Typography>
          <Typography component="div" variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
            {subtitle}
          </Typography>
        </Box>
        {actions}
      </Row>
      {children}
    </Stack>
  );
}

export function Row({ children }: { children: ReactNode }) {
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1 }}>{children}</Box>
  );
}

/** Equal columns, which wrap when the page is narrow. */
export function Columns({ children }: { children: ReactNode }) {
  const gridTemplateColumns = 'repeat(auto-fit, minmax(190px, 1fr))';
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns, alignItems: 'start', gap: 1.5, flex: 1 }}>
      {children}
    </Box>
  );
}
