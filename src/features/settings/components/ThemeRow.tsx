import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { IconTile } from '../../../components/ui';
import { useThemeChoice } from '../../../theme/useThemeChoice';

export function ThemeRow() {
  const { t } = useTranslation('settings');
  const { choice } = useThemeChoice();
  return (
    <ScreenLinkRow
      leading={<IconTile icon={Palette} />}
      title={t('theme.title')}
      subtitle={t(`theme.${choice}`)}
      screenName="Themes"
    />
  );
}
