import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Language, LANGUAGES } from '../../../../domain/src';
import { IconTile, ListRow, OptionSheet } from '../../../components/ui';
import { useSetting } from '../../../store/settings';

/** Each language is named in itself, so a player can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
};

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (value: typeof language) =>
    value === 'system' ? t('language.system') : LANGUAGE_NAMES[value];
  const options = (['system', ...LANGUAGES] as const).map(value => ({
    value,
    label: getLabel(value),
  }));

  return (
    <>
      <ListRow
        leading={<IconTile icon={Languages} />}
        title={t('language.title')}
        subtitle={getLabel(language)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('language.title')}
        options={options}
        value={language}
        onChange={setLanguage}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
