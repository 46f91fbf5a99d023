import FileDown from 'lucide-react-native/icons/file-down';
import Images from 'lucide-react-native/icons/images';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, IconTile, ListRow, RowGroup, Sheet } from '../../../../components/ui';
import { MAX_PICKED_IMAGE_COUNT } from '../../../../services/imagePicker';
import { createStyles, spacing, useTheme } from '../../../../theme';
import { useCsvExport } from '../../../csv';

export interface AddActions {
  onImportScreenshots(): void;
  onAddManually(): void;
  onImportCsv(): void;
}

/** The floating button and its sheet. */
export function AddMenu({ onImportScreenshots, onAddManually, onImportCsv }: AddActions) {
  const { t } = useTranslation('collection');
  const { tones } = useTheme();
  const csvExport = useCsvExport();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function closeAndRun(action: () => void) {
    closeSheet();
    action();
  }

  return (
    <>
      <Button
        icon={Plus}
        label={t('add.button')}
        onPress={() => setIsOpen(true)}
        style={useStyles().button}
      />
      <Sheet title={t('add.title')} isOpen={isOpen} onClose={closeSheet}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Images} />}
            title={t('add.screenshots')}
            subtitle={t('add.screenshotsHint', { maxCount: MAX_PICKED_IMAGE_COUNT })}
            onPress={() => closeAndRun(onImportScreenshots)}
          />
          <ListRow
            leading={<IconTile icon={PencilLine} />}
            title={t('add.manual')}
            subtitle={t('add.manualHint')}
            onPress={() => closeAndRun(onAddManually)}
          />
          <ListRow
            leading={<IconTile icon={FileDown} />}
            title={t('add.importCsv')}
            subtitle={t('add.importCsvHint')}
            onPress={() => closeAndRun(onImportCsv)}
          />
          <ListRow
            leading={<IconTile icon={Share} tone={tones.neutral} />}
            title={t('add.exportCsv')}
            subtitle={t('add.exportCsvHint')}
            trailing={csvExport.isRunning && <ActivityIndicator color={tones.accent.strong} />}
            // iOS cannot present the share sheet over a modal that is closing.
            onPress={() => csvExport.run().then(closeSheet)}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ radius, floatingShadow }) => ({
  button: {
    position: 'absolute',
    right: spacing.l,
    bottom: spacing.l,
    paddingHorizontal: 20,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
}));
