import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../services/clipboard';

export const clipboard: Clipboard = {
  writeText: text => NativeClipboard.setString(text),
  readText: () => NativeClipboard.getString(),
};
