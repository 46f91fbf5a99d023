// The entry point of the browser preview. `/` is the control panel; any other path is the app.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { Services } from '../../src/services';
import { THEMES } from '../../src/theme';
import { createFakeServices } from '../fakes/createFakeServices';
import { canvasImageProcessor } from '../ocr/canvasImageProcessor';
import { browserDatePicker, browserDocumentPicker, browserImagePicker } from './browserPickers';
import { browserTextRecognizer } from './browserTextRecognizer';
import { ControlPanel } from './ControlPanel';
import { exposeCollection } from './exposeCollection';
import { createPreviewDevice } from './previewDevice';
import { applyTextScale } from './textScale';

const device = createPreviewDevice();
const root = createRoot(document.getElementById('root')!);

if (window.location.pathname === '/') {
  root.render(<ControlPanel device={device} />);
} else {
  const services: Services = {
    ...createFakeServices(device, {
      apiUrl: window.dexdayApiUrl,
      storage: createAsyncStorage('dexday'),
    }),
    datePicker: browserDatePicker,
    documentPicker: browserDocumentPicker,
    imagePicker: browserImagePicker,
    imageProcessor: canvasImageProcessor,
    textRecognizer: browserTextRecognizer,
  };
  const { textScale, themeName } = device.getState();
  applyTextScale(textScale);
  if (themeName) {
    THEMES.light = THEMES[themeName];
  }
  exposeCollection(services);
  root.render(<App services={services} />);
}
