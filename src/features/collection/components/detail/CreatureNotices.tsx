import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Creature } from '../../../../../domain/src';
import { useCatalog } from '../../../../catalog';
import { Notice } from '../../../../components/ui';
import { needsValueCheck } from '../../utils/deriveStats';

export function CreatureNotices({ creature, onEdit }: { creature: Creature; onEdit(): void }) {
  const { t } = useTranslation('collection');
  const species = useCatalog().findSpecies(creature);
  return (
    <>
      {!species && (
        <Notice
          icon={CircleHelp}
          message={t('detail.unknownSpecies')}
          detail={t('detail.unknownSpeciesHint')}
        />
      )}
      {creature.needsDetails && (
        <Notice
          tone="warning"
          icon={PencilLine}
          message={t('needsDetails')}
          detail={t('detail.needsDetailsHint')}
          onPress={onEdit}
        />
      )}
      {needsValueCheck(species, creature) && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          message={t('checkValues')}
          detail={t('detail.checkValuesHint')}
          onPress={onEdit}
        />
      )}
    </>
  );
}
