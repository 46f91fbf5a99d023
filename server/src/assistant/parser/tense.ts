import type { DayRange, Tag } from './token.ts';

/** In "What type was Gengar?" the player is recalling a fact that has no date. */
// prettier-ignore
const TIMELESS_TOPICS: Tag[] = [
  'counter', 'weakness', 'resistance', 'effective', 'cp', 'perfect', 'stats', 'type', 'moves', 'power',
  'evolve', 'iv',
];
const EXPLICIT_TIMES: Tag[] = ['now', 'next', 'past', 'change'];

/** Whether a past-tense question means an unstated earlier time, as in "Who was the boss?". */
export function asksForHistory(
  tags: Set<Tag>,
  days: DayRange | undefined,
  todayMs: number,
): boolean {
  // A weekday resolves to a future date, which "What was on Monday?" does not mean.
  return days
    ? days.firstDayMs > todayMs && !tags.has('change')
    : ![...TIMELESS_TOPICS, ...EXPLICIT_TIMES].some(tag => tags.has(tag));
}
