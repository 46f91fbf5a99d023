import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { IconTile, ListRow, RowGroup, Section, Text } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useTheme } from '../../../theme';

const PAGES = [
  { screenName: 'Privacy', textKey: 'privacy', icon: ShieldCheck },
  { screenName: 'Terms', textKey: 'terms', icon: FileText },
  { screenName: 'Credits', textKey: 'credits', icon: Heart },
] as const;

export function AboutSection() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { neutral } = useTheme().tones;
  return (
    <Section title={t('about')} detail={t('version', { version })}>
      <RowGroup>
        {PAGES.map(({ screenName, textKey, icon }) => (
          <ListRow
            key={screenName}
            leading={<IconTile icon={icon} tone={neutral} />}
            title={t(`${textKey}.title`)}
            onPress={() => navigation.navigate(screenName)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" color="secondary">
        {t('disclaimer')}
      </Text>
    </Section>
  );
}
