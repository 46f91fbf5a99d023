import { alpha, Avatar, Box, Typography } from '@mui/material';
import { type LucideIcon, PawPrint } from 'lucide-react';
import type { ReactNode } from 'react';
import type { SpeciesReference } from '../../../../domain/src/index.ts';

interface ItemLabelProps {
  title: string;
  caption?: ReactNode;
  /** Its artwork replaces `icon` where the server has any. */
  species?: SpeciesReference;
  icon?: LucideIcon;
}

export function ItemLabel({ title, caption, species, icon: Icon = PawPrint }: ItemLabelProps) {
  return (
    <Box sx={{ display: 'flex', alignItems: 'center', gap: 1.5, minWidth: 0 }}>
      <Avatar
        variant="rounded"
        alt=""
        src={species && `/artwork/${species.speciesId}/${species.form}`}
        sx={{
          width: 44,
          height: 44,
          p: 0.5,
          color: 'primary.main',
          bgcolor: theme => alpha(theme.palette.primary.main, 0.08),
        }}
      >
        <Icon size={20} />
      </Avatar>
      <Box sx={{ minWidth: 0, overflowWrap: 'anywhere' }}>
        <Typography variant="subtitle1">{title}</Typography>
        <Typography component="div" variant="body2" color="textSecondary">
          {caption}
        </Typography>
      </Box>
    </Box>
  );
}
