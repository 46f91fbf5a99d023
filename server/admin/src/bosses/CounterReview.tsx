import { Alert, Box, Checkbox, FormControlLabel, Typography } from '@mui/material';
import { useController, useWatch } from 'react-hook-form';
import type { RankedCounter } from '../../../../domain/src/index.ts';
import type { AdminBoss } from '../api/types.ts';
import { formatMove, formatSpecies, useCatalog } from '../catalog/CatalogProvider.tsx';
import { ItemLabel } from '../components/ItemLabel.tsx';
import { QueryState } from '../components/QueryState.tsx';
import { useRanking } from './useRanking.ts';

const LIST_STYLE = { columns: '380px', columnGap: 5, m: 0, p: 0 };
const ROW_STYLE = { display: 'flex', alignItems: 'center', gap: 1, py: 0.5, breakInside: 'avoid' };

function CounterRow({ counter, rank }: { counter: RankedCounter; rank: number }) {
  const catalog = useCatalog();
  const { shadow, maxBattle, fast, charged, score } = counter;
  const prefix = shadow ? 'Shadow ' : maxBattle?.gigantamax ? 'Gigantamax ' : '';
  const moves = `${formatMove(catalog, fast)} / ${formatMove(catalog, charged)}`;
  return (
    <Box component="li" sx={ROW_STYLE}>
      <Typography variant="body2" color="textSecondary" sx={{ width: 20 }}>
        {rank}
      </Typography>
      <ItemLabel
        species={counter}
        title={prefix + formatSpecies(catalog, counter)}
        caption={maxBattle ? `${moves} · ${maxBattle.role}` : moves}
      />
      <Typography sx={{ ml: 'auto' }}>{score.toFixed(1)}</Typography>
    </Box>
  );
}

export function CounterReview() {
  const boss = useWatch() as AdminBoss;
  const { field: verified } = useController({ name: 'verifiedFingerprint' });
  const { data: ranking, error, refetch } = useRanking(boss, boss.speciesId !== '');

  if (boss.speciesId === '' || ranking?.counters.length === 0) {
    return (
      <Typography color="textSecondary">
        Choose a creature with moves to see its counters.
      </Typography>
    );
  }
  if (!ranking) {
    return <QueryState error={error} onRetry={refetch} />;
  }
  const isVerified = verified.value === ranking.fingerprint;
  return (
    <>
      {verified.value && !isVerified && (
        <Alert severity="warning">
          This list has changed since it was verified. Review it again.
        </Alert>
      )}
      <FormControlLabel
        label="Verified: I have reviewed this list"
        control={
          <Checkbox
            checked={isVerified}
            onChange={() => verified.onChange(isVerified ? null : ranking.fingerprint)}
          />
        }
      />
      <Box component="ol" sx={LIST_STYLE}>
        {ranking.counters.map((counter, index) => (
          <CounterRow key={index} counter={counter} rank={index + 1} />
        ))}
      </Box>
    </>
  );
}
