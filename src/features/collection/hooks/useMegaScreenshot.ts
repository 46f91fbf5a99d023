import { useTranslation } from 'react-i18next';
import type { Creature, MegaKind } from '../../../../domain/src';
import { showToast } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../services';
import { copyScreenshot } from '../../import';
import { changeMegaForm } from '../utils/creatureChanges';
import { useCreatureUpdate } from './useCreatureUpdate';

export function useMegaScreenshot(creature: Creature, kind: MegaKind) {
  const { t } = useTranslation(['collection', 'common']);
  const services = useServices();
  const { files, imagePicker, permissions } = services;
  const saveChanges = useCreatureUpdate();
  const saveUri = (screenshotUri: string | null, undoMessage?: string) =>
    saveChanges(creature, stored => changeMegaForm(stored, kind, { screenshotUri }), undoMessage);

  const picking = useExclusiveAction(async () => {
    try {
      if (!(await permissions.request('photos'))) {
        const action = { label: t('common:openSettings'), onPress: permissions.openSettings };
        showToast({ message: t('screenshot.denied'), tone: 'danger', action });
        return;
      }
      const [uri] = (await imagePicker.pickImages(1)).uris;
      if (uri) {
        // The picker's file shows the catch location. The system may already have cleared it.
        const deletePickedFile = () => files.deleteFile(uri).catch(() => {});
        await saveUri(await copyScreenshot(services, uri).finally(deletePickedFile));
      }
    } catch {
      showToast({ message: t('screenshot.failed'), tone: 'danger' });
    }
  });

  return {
    isPicking: picking.isRunning,
    pickScreenshot: () => picking.run(),
    removeScreenshot: () => saveUri(null, t('screenshot.removed')),
  };
}
