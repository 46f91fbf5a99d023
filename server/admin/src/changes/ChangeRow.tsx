import { Box, Typography } from '@mui/material';
import type { AdminChange } from '../api/types.ts';
import { useCatalog } from '../catalog/CatalogProvider.tsx';
import { Badge } from '../components/Badge.tsx';
import { formatInstant } from '../components/formatTime.ts';
import { Row } from '../components/Page.tsx';
import { formatChangeTitle, getChangeBadge, listDifferences } from './describeChange.ts';
import { RevertButton } from './RevertButton.tsx';

const SOURCE_SUFFIXES = { form: '', import: ' · by import', revert: ' · by revert' };
const ROW_STYLE = {
  display: 'flex',
  alignItems: 'start',
  py: 1.5,
  borderTop: 1,
  borderColor: 'divider',
  '&:first-of-type': { border: 0 },
};

export function ChangeRow({
  change,
  isRevertDisabled,
}: {
  change: AdminChange;
  isRevertDisabled?: boolean;
}) {
  const catalog = useCatalog();
  return (
    <Box component="li" sx={ROW_STYLE}>
      <Box sx={{ flex: 1, minWidth: 0, overflowWrap: 'anywhere' }}>
        <Row>
          <Typography variant="subtitle1">{formatChangeTitle(change, catalog)}</Typography>
          <Badge {...getChangeBadge(change)} />
        </Row>
        <Typography variant="body2" color="textSecondary">
          {change.editorEmail ?? 'Deleted account'} · {formatInstant(Date.parse(change.createdAt))}
          {SOURCE_SUFFIXES[change.source]}
        </Typography>
        {listDifferences(change).map(({ path, before, after }) => (
          <Typography key={path} variant="body2" sx={{ mt: 0.5 }}>
            {path}:{' '}
            <Box component="del" sx={{ color: 'error.main' }}>
              {before}
            </Box>{' '}
            <Box component="ins" sx={{ color: 'success.main', textDecoration: 'none' }}>
              {after}
            </Box>
          </Typography>
        ))}
      </Box>
      <RevertButton change={change} isDisabled={isRevertDisabled} />
    </Box>
  );
}
