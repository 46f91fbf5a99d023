import { limitReplyCounters } from '../utils/limitReplyCounters';

function buildReply(sourceKind, counterCount) {
  return {
    sources: [{ kind: sourceKind }],
    counters: Array.from({ length: counterCount }, (_, index) => ({ score: index })),
    lockedCounterCount: 0,
  };
}

test.each([
  ["a subscriber keeps a boss's full list", buildReply('boss', 30), true, [30, 0]],
  ["a lapse leaves six of a boss's counters", buildReply('boss', 30), false, [6, 24]],
  ['a lapse locks a villain team', buildReply('rocket', 3), false, [0, 3]],
])('%s', (_title, reply, isSubscriber, expectedCounts) => {
  const { counters, lockedCounterCount } = limitReplyCounters(reply, isSubscriber);

  expect([counters.length, lockedCounterCount]).toEqual(expectedCounts);
});
