import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile, ListRow, Text } from '../../../components/ui';
import { MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from '../utils';

const STEPS = [
  ['export', Upload],
  ['review', ListChecks],
  ['repeat', RefreshCw],
] as const;

export function ImportIntroduction() {
  const { t } = useTranslation('csv');
  return (
    <EmptyState icon={FileSpreadsheet} title={t('start.title')}>
      {STEPS.map(([key, icon]) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(`start.${key}`)}
          subtitle={t(`start.${key}Hint`)}
        />
      ))}
      <Text variant="caption" color="secondary" align="center">
        {t('start.limits', { maxRowCount: MAX_CSV_ROW_COUNT, maxMegabytes: MAX_CSV_MEGABYTES })}
      </Text>
    </EmptyState>
  );
}
