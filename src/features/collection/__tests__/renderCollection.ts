import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCreature } from '../../../../dev/samples/buildCreature';
import { renderApp } from '../../../__tests__/support/renderApp';
import { getCollectionActions, getCollectionStore } from '../../../store/collection';

export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  // `press` returns the promise of its handler, which may wait for a fake timer.
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Opens My Collection. Each item overrides the defaults of `buildCreature`. */
export async function renderCollection(items = [], deviceState = {}) {
  const { services, device } = await renderApp({ deviceState });
  await act(() => getCollectionActions(services).saveCreatures(items.map(buildCreature)));
  await pressControl('tab', 'My Collection');
  const listCreatures = () => getCollectionStore(services).getState().index.listCreatures();
  return { services, device, listCreatures };
}

/** Opens the detail of the first item. */
export async function renderDetail(items, deviceState = {}) {
  const result = await renderCollection(
    [{ nickname: 'Opened', ...items[0] }, ...items.slice(1)],
    deviceState,
  );
  await pressControl('button', /Opened/);
  return result;
}
