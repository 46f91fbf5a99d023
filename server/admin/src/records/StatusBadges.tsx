import { LANGUAGES } from '../../../../domain/src/index.ts';
import { Badge } from '../components/Badge.tsx';
import { Row } from '../components/Page.tsx';
import type { ContentRecord } from './recordType.ts';

/** Counts the missing translations of every localized text in `value`. */
function countGaps(value: unknown): number {
  if (typeof value !== 'object' || value === null) {
    return 0;
  }
  return 'en' in value
    ? LANGUAGES.filter(language => !Reflect.get(value, language)).length
    : Object.values(value).reduce((total: number, child) => total + countGaps(child), 0);
}

export function StatusBadges({ record }: { record: ContentRecord }) {
  const gapCount = countGaps(record);
  return (
    <Row>
      {record.isPublished ? <Badge tone="success" label="Published" /> : <Badge label="Draft" />}
      {record.isSample && <Badge tone="primary" label="Sample" />}
      {gapCount > 0 && <Badge tone="warning" label={`${gapCount} untranslated`} />}
    </Row>
  );
}
