import { useState } from 'react';
import { getWeekStart, WEEK_MS } from '../../../../domain/src';
import { useFormat } from '../../../i18n';

// The server keeps five weeks of ended events, and editors publish about two months ahead.
const MIN_WEEK_OFFSET = -4;
const MAX_WEEK_OFFSET = 8;

export type SelectedWeek = ReturnType<typeof useSelectedWeek>;

export function useSelectedWeek(nowMs: number) {
  const [offset, setOffset] = useState(0);
  return {
    /** The wall clock of Monday 00:00. */
    startMs: getWeekStart(useFormat().getLocalDay(nowMs)) + offset * WEEK_MS,
    hasPrevious: offset > MIN_WEEK_OFFSET,
    hasNext: offset < MAX_WEEK_OFFSET,
    selectPrevious: () => setOffset(offset - 1),
    selectNext: () => setOffset(offset + 1),
  };
}
