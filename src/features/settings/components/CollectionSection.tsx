import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { IconTile, ListRow, RowGroup, Section } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { useCsvExport } from '../../csv';

export function CollectionSection() {
  const { t } = useTranslation(['settings', 'collection']);
  const { tones } = useTheme();
  const csvExport = useCsvExport();

  return (
    <Section title={t('collection')}>
      <RowGroup>
        <ScreenLinkRow
          leading={<IconTile icon={FileDown} />}
          title={t('collection:add.importCsv')}
          subtitle={t('collection:add.importCsvHint')}
          screenName="CsvImport"
        />
        <ListRow
          leading={<IconTile icon={Share} />}
          title={t('collection:add.exportCsv')}
          subtitle={t('collection:add.exportCsvHint')}
          trailing={csvExport.isRunning ? <ActivityIndicator color={tones.accent.strong} /> : null}
          onPress={() => csvExport.run()}
        />
      </RowGroup>
    </Section>
  );
}
