import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useThemeChoice } from '../../../theme/useThemeChoice';

export function ThemeRow() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { choice } = useThemeChoice();
  return (
    <ListRow
      leading={<IconTile icon={Palette} />}
      title={t('theme.title')}
      subtitle={t(`theme.${choice}`)}
      onPress={() => navigation.navigate('Themes')}
    />
  );
}
