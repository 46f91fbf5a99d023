export function convertToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** react-native-fs removes `file://` but does not decode the rest. It opens `content://` as given. */
export function convertToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}
