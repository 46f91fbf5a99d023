export function buildEvent(fields = {}) {
  return {
    id: 'test-event',
    name: { en: 'Test Event' },
    type: 'other',
    startUtc: '2027-01-16T14:00:00.000Z',
    endUtc: '2027-01-16T17:00:00.000Z',
    localTime: true,
    keyTimes: [],
    ticketed: false,
    ticketText: null,
    bonuses: [],
    featured: [],
    links: [],
    previousSchedule: null,
    changeNote: null,
    isSample: false,
    updatedAt: '2026-12-01T00:00:00.000Z',
    ...fields,
  };
}
