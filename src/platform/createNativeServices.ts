import { Linking, Platform } from 'react-native';
import type { Services } from '../services';
import { billing } from './billing';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { createCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { createKeystore } from './keystore';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { createPush } from './push';
import { randomIds } from './randomIds';
import { sharing } from './sharing';
import { storage } from './storage';
import { textRecognizer } from './textRecognizer';
import { createAndroidWidgets } from './widgets/androidWidgets';
import { iosWidgets } from './widgets/iosWidgets';

export interface BuildSettings {
  apiUrl: string;
  sentryDsn: string;
}

export function createNativeServices({ apiUrl, sentryDsn }: BuildSettings): Services {
  return {
    billing,
    browser: { openUrl: url => Linking.openURL(url) },
    calendar,
    clipboard,
    clock: { getNowMs: () => Date.now() },
    crashReporter: createCrashReporter(sentryDsn),
    datePicker,
    documentPicker,
    files,
    imagePicker,
    imageProcessor,
    keystore: createKeystore(storage),
    locale: createLocale(),
    network: createNetwork(apiUrl),
    permissions,
    push: createPush(),
    randomIds,
    sharing,
    storage,
    textRecognizer,
    widgets: Platform.OS === 'android' ? createAndroidWidgets(storage) : iosWidgets,
  };
}
