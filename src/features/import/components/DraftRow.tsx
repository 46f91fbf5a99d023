import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Appraisal } from '../../../../domain/src';
import { useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Icon, IconTile, ListRow } from '../../../components/ui';
import { useTheme } from '../../../theme';
import type { ImportDraft } from '../store/batchStore';

const TILE_SIZE = 48;

interface DraftRowProps {
  draft: ImportDraft;
  /** The position in the selection, from 0. */
  index: number;
  appraisal?: Appraisal;
  isScanning?: boolean;
}

/** The state of one selected image. */
export function DraftRow({
  draft: { result, isDeferred },
  index,
  appraisal,
  isScanning,
}: DraftRowProps) {
  const { t } = useTranslation('import');
  const { tones } = useTheme();
  const { getSpeciesName } = useGameNames();
  const title = t('screenshot', { number: index + 1 });

  if (appraisal?.speciesId) {
    const species = { speciesId: appraisal.speciesId, form: appraisal.form ?? 'normal' };
    return (
      <ListRow
        leading={<CreatureTile species={species} size={TILE_SIZE} />}
        title={getSpeciesName(species)}
        subtitle={title}
        trailing={<Icon icon={Check} color="success" />}
      />
    );
  }
  if (result?.status === 'failed') {
    return (
      <ListRow
        leading={<IconTile icon={ImageOff} tone={tones.danger} size={TILE_SIZE} />}
        title={title}
        subtitle={t(`failures.${result.code}`)}
      />
    );
  }
  const scannedKey = isDeferred ? 'skipped' : 'needsSpecies';
  const waitingKey = isScanning ? 'reading' : 'waiting';
  return (
    <ListRow
      leading={<IconTile icon={ImageIcon} tone={tones.neutral} size={TILE_SIZE} />}
      title={title}
      subtitle={t(`scan.${result ? scannedKey : waitingKey}`)}
      trailing={isScanning && <ActivityIndicator aria-hidden color={tones.accent.strong} />}
    />
  );
}
