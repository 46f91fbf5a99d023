export const COLLECTION_PREFIX = 'collection:';
export const VERSION_PREFIX = `${COLLECTION_PREFIX}v1:`;
export const RECORD_PREFIX = `${VERSION_PREFIX}record:`;
export const METADATA_KEY = `${VERSION_PREFIX}sync`;
export const JOURNAL_PAGE_COUNT_KEY = `${VERSION_PREFIX}journal`;

export function getRecordKey(id: string): string {
  return RECORD_PREFIX + id;
}

export function getJournalPageKey(pageIndex: number): string {
  return `${JOURNAL_PAGE_COUNT_KEY}:${pageIndex}`;
}
