import { ApiError } from '../../../api/ApiError';
import { readData } from '../../../api/client';
import { hasNewerLocalEdit, listRemoteRecords } from './remoteRecords';
import type { SyncSession } from './syncSession';

/** Stores each page together with its cursor, so an interrupted download resumes. */
export async function downloadRecords(session: SyncSession): Promise<void> {
  const { api, headers, ownerId, index } = session;
  let hasMore = true;
  while (hasMore) {
    const { cursor } = index.metadata;
    const page = await readData(
      api.GET('/creatures', { headers, params: { query: { ownerId, cursor } } }),
    );
    if (page.hasMore && page.cursor === cursor) {
      throw new ApiError('unreachable', `The page after cursor ${cursor} does not advance it.`);
    }
    await session.commit(() =>
      page.cursor === cursor
        ? undefined
        : {
            records: listRemoteRecords(index, page).filter(
              record => !hasNewerLocalEdit(index, record),
            ),
            metadata: { ...index.metadata, cursor: page.cursor },
          },
    );
    hasMore = page.hasMore;
  }
}
