import { Box, Typography } from '@mui/material';
import iconUrl from '../../../public/icon.png';

export function Brand() {
  return (
    <Box sx={{ display: 'flex', alignItems: 'center', gap: 1.25 }}>
      <img src={iconUrl} alt="" width={32} height={32} />
      <Typography variant="h2" component="p">
        Dexday Editor
      </Typography>
    </Box>
  );
}
