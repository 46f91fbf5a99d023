import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { TrainerForm } from '../components/TrainerForm';

export function TrainerProfileScreen({ navigation }: ScreenProps<'TrainerProfile'>) {
  const { t } = useTranslation(['rooms', 'common']);
  function finishEditing() {
    showToast({ message: t('profile.saved'), tone: 'success' });
    navigation.goBack();
  }

  return (
    <TrainerForm title={t('profile.title')} submitLabel={t('common:save')} onDone={finishEditing} />
  );
}
