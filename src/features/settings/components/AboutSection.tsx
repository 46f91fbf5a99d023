import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { IconTile, RowGroup, Section, Text } from '../../../components/ui';
import { useTheme } from '../../../theme';

const PAGES = [
  { screenName: 'Privacy', textKey: 'privacy', icon: ShieldCheck },
  { screenName: 'Terms', textKey: 'terms', icon: FileText },
  { screenName: 'Credits', textKey: 'credits', icon: Heart },
] as const;

export function AboutSection() {
  const { t } = useTranslation('settings');
  const { neutral } = useTheme().tones;
  return (
    <Section title={t('about')} detail={t('version', { version })}>
      <RowGroup>
        {PAGES.map(({ screenName, textKey, icon }) => (
          <ScreenLinkRow
            key={screenName}
            leading={<IconTile icon={icon} tone={neutral} />}
            title={t(`${textKey}.title`)}
            screenName={screenName}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" color="secondary">
        {t('disclaimer')}
      </Text>
    </Section>
  );
}
