import { act, fireEvent, screen } from '@testing-library/react-native';
import { limitCounters, rankCounters } from '../../../../domain/src';
import { buildBoss, catalog } from '../../../../domain/src/raids/__tests__/fixtures';
import { createFetch, fetchUntilAborted, renderApp } from '../../../__tests__/support/renderApp';
import { getCollectionActions } from '../../../store/collection';

export const NOW_MS = Date.parse('2027-01-16T12:00:00Z');

export function buildRankedBoss(speciesId, tier, overrides = {}) {
  const boss = buildBoss(speciesId, tier, overrides);
  const counters = rankCounters(catalog, boss).map(counter => ({ ...counter, verified: false }));
  return { ...boss, counters, counterCount: counters.length };
}

/** Renders the app against a server whose `plusExpiresAt` and `isHanging` a test can change. */
export async function renderRaids({
  bosses = [buildRankedBoss('rayquaza', '5')],
  events = [],
  creatures = [],
  plusExpiresAt = null,
} = {}) {
  const server = { plusExpiresAt, isHanging: false };
  function fetch(request, options) {
    if (server.isHanging) {
      return fetchUntilAborted(request, options);
    }
    const isSubscriber =
      request.headers.has('authorization') && Date.parse(server.plusExpiresAt) > Date.now();
    return createFetch({
      '/account': {
        id: '00000000-0000-4000-8000-000000000001',
        email: 'player@example.com',
        isEditor: false,
        plusExpiresAt: server.plusExpiresAt,
      },
      '/bosses': bosses.map(boss => limitCounters(boss, isSubscriber)),
      '/events': events,
    })(request);
  }
  const app = await renderApp({ fetch, deviceState: { token: 'token' } });
  if (creatures.length > 0) {
    await act(async () => {
      const saved = getCollectionActions(app.services).saveCreatures(creatures);
      await jest.advanceTimersByTimeAsync(100);
      await saved;
    });
  }
  return { ...app, server };
}

export async function openBoss(name) {
  fireEvent.press(screen.getByRole('tab', { name: 'Raids' }));
  fireEvent.press(await screen.findByText(name));
  await screen.findByText('From your collection');
}
