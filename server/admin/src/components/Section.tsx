import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps) {
  return (
    <Card component="section" aria-label={title} sx={{ p: 2.5 }}>
      <Stack spacing={2} useFlexGap>
        <Box>
          <Typography variant="h2">{title}</Typography>
          {hint && (
            <Typography variant="body2" color="textSecondary">
              {hint}
            </Typography>
          )}
        </Box>
        {children}
      </Stack>
    </Card>
  );
}
