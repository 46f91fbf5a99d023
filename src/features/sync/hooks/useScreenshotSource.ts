import { useMemo } from 'react';
import { isMediaPath } from '../../../../domain/src';
import { useServices } from '../../../services';
import { useCollectionState } from '../../../store/collection';

/** Returns the `Image` source of a Mega screenshot, or undefined until the device has a copy. */
export function useScreenshotSource(uri: string | null | undefined): { uri: string } | undefined {
  const { files } = useServices();
  const localUri = useCollectionState(({ index }) =>
    uri && isMediaPath(uri) ? index?.metadata.localUrisByMediaPath[uri] : uri,
  );
  return useMemo(
    () => (localUri ? { uri: files.resolvePermanentUri(localUri) } : undefined),
    [files, localUri],
  );
}
