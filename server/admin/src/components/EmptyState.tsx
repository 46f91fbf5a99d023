import { Stack, Typography } from '@mui/material';
import { Inbox } from 'lucide-react';

export function EmptyState({ title, message }: { title: string; message: string }) {
  return (
    <Stack spacing={1} sx={{ alignItems: 'center', py: 8, px: 2, color: 'text.secondary' }}>
      <Inbox size={36} />
      <Typography variant="h2" color="textPrimary">
        {title}
      </Typography>
      <Typography>{message}</Typography>
    </Stack>
  );
}
