import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '../../../components/ui';
import { useServices } from '../../../services';
import { removeDrafts } from '../store/batchStore';

export function DiscardButton() {
  const { t } = useTranslation('import');
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t('discard.confirm')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={() => removeDrafts(services)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
