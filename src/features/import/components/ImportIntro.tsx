import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, showToast, StackHeader } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { MAX_PICKED_IMAGE_COUNT } from '../../../services/imagePicker';
import { getBatchStore } from '../store/batchStore';

export function ImportIntro() {
  const { t } = useTranslation('import');
  const services = useServices();
  const { permissions, imagePicker, randomIds } = services;
  const navigation = useAppNavigation();
  const [isDenied, setIsDenied] = useState(false);

  async function startBatch() {
    const isGranted = await permissions.request('photos');
    setIsDenied(!isGranted);
    if (!isGranted) {
      return;
    }
    const { uris, omittedCount } = await imagePicker.pickImages(MAX_PICKED_IMAGE_COUNT);
    if (omittedCount > 0) {
      showToast({ message: t('intro.limited', { max: MAX_PICKED_IMAGE_COUNT }) });
    }
    const drafts = uris.map(imageUri => ({
      id: randomIds.generateUuid(),
      imageUri,
      result: null,
      answers: {},
      isDeferred: false,
      edits: {},
    }));
    getBatchStore(services).setState({ drafts, decisions: {} });
  }

  const picking = useExclusiveAction(() =>
    startBatch().catch(() => showToast({ message: t('intro.pickerFailed'), tone: 'danger' })),
  );
  const textKey = isDenied ? 'denied' : 'intro';

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <EmptyState
        icon={isDenied ? ImageOff : ScanLine}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`, { max: MAX_PICKED_IMAGE_COUNT })}
      >
        {isDenied && <Button label={t('denied.openSettings')} onPress={permissions.openSettings} />}
        <Button
          variant={isDenied ? 'secondary' : 'primary'}
          icon={Images}
          label={t('intro.choose')}
          isLoading={picking.isRunning}
          onPress={() => picking.run()}
        />
        <Button
          variant="text"
          label={t('intro.addManually')}
          onPress={() => navigation.replace('CreatureForm')}
        />
      </EmptyState>
    </Screen>
  );
}
