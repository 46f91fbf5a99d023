import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  function confirmOnce() {
    // The button stays on screen while the sheet slides out.
    if (sheetProps.isOpen) {
      sheetProps.onClose();
      onConfirm();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={confirmOnce} />
          <Button variant="text" label={t('cancel')} onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
