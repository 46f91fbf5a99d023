import type { PropsWithChildren } from 'react';
import type { ContentState } from '../../api';
import { Skeleton } from '../ui';
import { LoadFailure } from './LoadFailure';

/** Shown while `content` has no value: the skeleton in `children`, or the failure. */
export function ContentPlaceholder({
  content,
  children,
}: PropsWithChildren<{ content: ContentState }>) {
  return content.failure ? (
    <LoadFailure
      failure={content.failure}
      isRetrying={content.isFetching}
      onRetry={content.refresh}
    />
  ) : (
    <Skeleton>{children}</Skeleton>
  );
}
