import { v4 } from 'uuid';
import type { Services } from '../../src/services';
import type { Network } from '../../src/services/network';
import type { PermissionName } from '../../src/services/permissions';
import type { KeyValueStorage } from '../../src/services/storage';
import { createFakeBilling } from './billing';
import { createFakeCalendar } from './calendar';
import type { Device } from './device';
import { createFakeFiles } from './files';
import { createFakeNetwork } from './network';
import { createFakeDatePicker, createFakeDocumentPicker, createFakeImagePicker } from './pickers';
import { createFakePush } from './push';
import { unavailableScanner } from './scanner';
import { addStorageLimits, createMemoryStorage } from './storage';
import { createFakeWidgets } from './widgets';

interface FakeServicesOptions {
  apiUrl?: string;
  fetch?: Network['fetch'];
  storage?: KeyValueStorage;
}

/** Creates services that read and write `device`. They run in the preview, in Jest and in Node. */
export function createFakeServices(device: Device, options: FakeServicesOptions = {}): Services {
  const { getState, setState, subscribe } = device;
  const { apiUrl = 'http://127.0.0.1:3000', storage = createMemoryStorage() } = options;
  const isGranted = async (name: PermissionName) => !getState().deniedPermissions.includes(name);
  const openUrl = async (url: string) => setState({ openedUrls: [...getState().openedUrls, url] });

  return {
    ...unavailableScanner,
    billing: createFakeBilling(device),
    browser: { openUrl },
    calendar: createFakeCalendar(device),
    clipboard: {
      writeText: clipboardText => setState({ clipboardText }),
      readText: async () => getState().clipboardText,
    },
    clock: { getNowMs: () => Date.now() + getState().clockOffsetMs },
    crashReporter: { reportError: error => console.warn(error) },
    files: createFakeFiles(device),
    datePicker: createFakeDatePicker(device),
    documentPicker: createFakeDocumentPicker(device),
    imagePicker: createFakeImagePicker(device),
    keystore: {
      readToken: async () => getState().token,
      writeToken: async token => setState({ token }),
      deleteToken: async () => setState({ token: null }),
      readUnrevokedTokens: async () => getState().unrevokedTokens,
      writeUnrevokedTokens: async unrevokedTokens => setState({ unrevokedTokens }),
    },
    locale: { getSettings: () => getState().locale, subscribe },
    network: createFakeNetwork(device, apiUrl, options.fetch ?? fetch),
    permissions: { isGranted, request: isGranted, openSettings: () => openUrl('app-settings:') },
    push: createFakePush(device),
    randomIds: { generateUuid: () => v4() },
    sharing: {
      shareText: async text => setState({ sharedTexts: [...getState().sharedTexts, text] }),
      shareFile: async file => setState({ sharedFiles: [...getState().sharedFiles, file] }),
    },
    storage: addStorageLimits(storage, device),
    widgets: createFakeWidgets(device),
  };
}
