import { Box, Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import { type EventSchedule, resolveTime } from '../../../../domain/src/index.ts';
import { formatInstant, formatZoneName } from '../components/formatTime.ts';
import { isCompleteTime } from './TimeInput.tsx';

export const PREVIEW_TIME_ZONES = ['America/Los_Angeles', 'Europe/Madrid', 'Asia/Tokyo'];

/** Shows what players in three zones see and, for local times, when that is in UTC. */
export function TimePreview({ startUtc, endUtc, localTime }: EventSchedule) {
  function renderTime(timeUtc: string | null, timeZone: string) {
    if (!isCompleteTime(timeUtc)) {
      return '–';
    }
    const instantMs = resolveTime(timeUtc, localTime, timeZone);
    return (
      <>
        {formatInstant(instantMs, timeZone)}
        {localTime && (
          <Typography component="span" variant="caption" color="textSecondary" sx={{ ml: 1.5 }}>
            {formatInstant(instantMs, 'UTC')} UTC
          </Typography>
        )}
      </>
    );
  }

  return (
    <Box sx={{ borderRadius: 1, bgcolor: 'action.hover', py: 0.5, '& td, & th': { border: 0 } }}>
      <Table size="small" aria-label="Times around the world" sx={{ tableLayout: 'fixed' }}>
        <TableHead>
          <TableRow>
            <TableCell width="22%">Players in</TableCell>
            <TableCell>Start</TableCell>
            <TableCell>End</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {PREVIEW_TIME_ZONES.map(timeZone => (
            <TableRow key={timeZone}>
              <TableCell>{formatZoneName(timeZone)}</TableCell>
              <TableCell>{renderTime(startUtc, timeZone)}</TableCell>
              <TableCell>{renderTime(endUtc, timeZone)}</TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Box>
  );
}
