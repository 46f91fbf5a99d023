import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useTrainerProfile } from '../hooks/useTrainerProfile';

export function TrainerProfileRow() {
  const { t } = useTranslation('rooms');
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon={IdCard} />}
      title={t('profile.title')}
      subtitle={useTrainerProfile()?.trainerName ?? t('profile.notSet')}
      onPress={() => navigation.navigate('TrainerProfile')}
    />
  );
}
