import type { Billing } from './billing';
import type { Browser } from './browser';
import type { Calendar } from './calendar';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Files } from './files';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { ImagePicker } from './imagePicker';
import type { ImageProcessor } from './imageProcessor';
import type { Keystore } from './keystore';
import type { DeviceLocale } from './locale';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { Push } from './push';
import type { RandomIds } from './randomIds';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { TextRecognizer } from './textRecognizer';
import type { Widgets } from './widgets';

/** Every device capability. An entry point passes native adapters or fakes to `App`. */
export interface Services {
  billing: Billing;
  browser: Browser;
  calendar: Calendar;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter;
  files: Files;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  keystore: Keystore;
  locale: DeviceLocale;
  network: Network;
  permissions: Permissions;
  push: Push;
  randomIds: RandomIds;
  sharing: Sharing;
  storage: KeyValueStorage;
  textRecognizer: TextRecognizer;
  widgets: Widgets;
}
