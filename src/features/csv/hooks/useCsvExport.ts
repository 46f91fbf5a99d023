import { useTranslation } from 'react-i18next';
import { formatIsoDate } from '../../../../domain/src';
import { showToast } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import { getCollectionStore } from '../../../store/collection';
import { writeCsv } from '../utils';

/** `run` writes the whole collection to a CSV file and opens the share sheet for it. */
export function useCsvExport() {
  const { t } = useTranslation('csv');
  const { getLocalDay } = useFormat();
  const services = useServices();
  const { clock, crashReporter, files, sharing } = services;

  return useExclusiveAction(async () => {
    try {
      const creatures = (await getCollectionStore(services).load()).listCreatures();
      const fileName = `dexday-${formatIsoDate(getLocalDay(clock.getNowMs()))}.csv`;
      const uri = await files.writeTemporaryText(fileName, await writeCsv(creatures));
      await sharing.shareFile({ uri, mimeType: 'text/csv' });
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('exportFailed'), tone: 'danger' });
    }
  });
}
