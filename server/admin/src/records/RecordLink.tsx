import { Link } from '@mui/material';
import type { ReactNode } from 'react';
import { useRecordContext, useResourceContext } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';

/** Makes the record of a row reachable with the keyboard, which a click on the row is not. */
export function RecordLink({ children }: { children: ReactNode }) {
  const path = `/${useResourceContext()}/${useRecordContext()?.id}`;
  return (
    <Link
      component={RouterLink}
      to={path}
      onClick={event => event.stopPropagation()}
      color="inherit"
      underline="none"
    >
      {children}
    </Link>
  );
}
