import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, OptionSheet } from '../../../components/ui';
import { useSetting } from '../../../store/settings';

export function ThemeRow() {
  const { t } = useTranslation('settings');
  const [theme, setTheme] = useSetting('theme');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = (['system', 'light', 'dark'] as const).map(value => ({
    value,
    label: t(`theme.${value}`),
  }));

  return (
    <>
      <ListRow
        leading={<IconTile icon={Palette} />}
        title={t('theme.title')}
        subtitle={t(`theme.${theme}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('theme.title')}
        options={options}
        value={theme}
        onChange={setTheme}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
