import { useMemo } from 'react';
import {
  type Guide,
  type GuideKind,
  type GuideOfKind,
  isGuideValid,
  selectGuides,
} from '../../../../domain/src';
import { type CachedContent, readData, useApi, useCachedContent } from '../../../api';
import { useNow } from '../../../hooks/useNow';

/** Returns the cached guides that have not expired. */
export function useGuides(): CachedContent<Guide[]> {
  const api = useApi();
  const nowMs = useNow();
  const content = useCachedContent('guides', () => readData(api.GET('/guides')));
  const value = useMemo(
    () => content.value?.filter(guide => isGuideValid(guide, nowMs)),
    [content.value, nowMs],
  );
  return { ...content, value };
}

export function useGuidesOfKind<Kind extends GuideKind>(
  kind: Kind,
): CachedContent<GuideOfKind<Kind>[]> {
  const content = useGuides();
  const value = useMemo(
    () => content.value && selectGuides(content.value, kind),
    [content.value, kind],
  );
  return { ...content, value };
}
