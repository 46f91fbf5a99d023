import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { IconTile } from '../../../components/ui';
import { useTrainerProfile } from '../hooks/useTrainerProfile';

export function TrainerProfileRow() {
  const { t } = useTranslation('rooms');
  return (
    <ScreenLinkRow
      leading={<IconTile icon={IdCard} />}
      title={t('profile.title')}
      subtitle={useTrainerProfile()?.trainerName ?? t('profile.notSet')}
      screenName="TrainerProfile"
    />
  );
}
