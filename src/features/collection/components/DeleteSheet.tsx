import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui';

interface DeleteSheetProps {
  creatureCount: number;
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function DeleteSheet({ creatureCount, ...props }: DeleteSheetProps) {
  const { t } = useTranslation(['collection', 'common']);
  return (
    <ConfirmSheet
      {...props}
      title={t('deletion.title', { count: creatureCount })}
      message={t('deletion.message')}
      confirmLabel={t('common:delete')}
    />
  );
}
