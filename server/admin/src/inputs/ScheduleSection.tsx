import { MenuItem, TextField } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { EDITOR_TIME_ZONE, formatZoneName } from '../components/formatTime.ts';
import { Columns } from '../components/Page.tsx';
import { Section } from '../components/Section.tsx';
import { TimeInput } from './TimeInput.tsx';
import { PREVIEW_TIME_ZONES, TimePreview } from './TimePreview.tsx';

const LOCAL_TIME = 'local';
const ENTRY_TIME_ZONES = [...new Set(['UTC', ...PREVIEW_TIME_ZONES, EDITOR_TIME_ZONE])];

interface ScheduleSectionProps {
  startSource: string;
  endSource: string;
  hint?: string;
  /** Renders further inputs, whose times are typed in `entryTimeZone`. */
  children?(entryTimeZone: string): ReactNode;
}

export function ScheduleSection({ startSource, endSource, hint, children }: ScheduleSectionProps) {
  const [startUtc, endUtc] = useWatch({ name: [startSource, endSource] });
  const { field: localTime } = useController({ name: 'localTime' });
  const [fixedTimeZone, setFixedTimeZone] = useState(EDITOR_TIME_ZONE);
  const entryTimeZone = localTime.value ? 'UTC' : fixedTimeZone;

  function handleClockChange(clock: string) {
    localTime.onChange(clock === LOCAL_TIME);
    if (clock !== LOCAL_TIME) {
      setFixedTimeZone(clock);
    }
  }

  return (
    <Section title="Schedule" hint={hint}>
      <Columns>
        <TextField
          select
          label="Clock"
          value={localTime.value ? LOCAL_TIME : fixedTimeZone}
          onChange={event => handleClockChange(event.target.value)}
        >
          <MenuItem value={LOCAL_TIME}>Each player’s local time</MenuItem>
          {ENTRY_TIME_ZONES.map(timeZone => (
            <MenuItem key={timeZone} value={timeZone}>
              Fixed, in {formatZoneName(timeZone)} time
            </MenuItem>
          ))}
        </TextField>
        <TimeInput source={startSource} label="Start" timeZone={entryTimeZone} />
        <TimeInput source={endSource} label="End" timeZone={entryTimeZone} />
      </Columns>
      <TimePreview startUtc={startUtc} endUtc={endUtc} localTime={localTime.value} />
      {children?.(entryTimeZone)}
    </Section>
  );
}
