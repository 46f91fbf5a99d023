import { alpha, Box, useTheme } from '@mui/material';

export type BadgeTone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export function Badge({ tone = 'neutral', label }: { tone?: BadgeTone; label: string }) {
  const { palette } = useTheme();
  const color = tone === 'neutral' ? palette.text.secondary : palette[tone].main;
  return (
    <Box
      component="span"
      sx={{
        px: 1,
        py: 0.25,
        borderRadius: '6px',
        color,
        bgcolor: alpha(color, 0.1),
        fontSize: 12,
        fontWeight: 600,
        whiteSpace: 'nowrap',
      }}
    >
      {label}
    </Box>
  );
}
