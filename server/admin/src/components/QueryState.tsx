import { Alert, Button, Skeleton, Stack } from '@mui/material';

/** Stands in for content that is loading or has failed to load. */
export function QueryState({ error, onRetry }: { error?: Error | null; onRetry?: () => void }) {
  if (error) {
    const retryButton = (
      <Button color="inherit" onClick={() => onRetry?.()}>
        Try again
      </Button>
    );
    return (
      <Alert severity="error" action={retryButton} sx={{ m: 2, alignItems: 'center' }}>
        {error.message}
      </Alert>
    );
  }
  return (
    <Stack role="progressbar" aria-label="Loading" spacing={1} sx={{ p: 2 }}>
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} variant="rounded" height={48} />
      ))}
    </Stack>
  );
}
