import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';
import { HeroScreen, Icon, Section, Text } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { BenefitList } from '../components/BenefitList';

export function PaywallScreen() {
  const { t } = useTranslation('subscription');
  return (
    <HeroScreen
      title={t('title')}
      gradient={useTheme().accentGradient}
      artwork={<Icon icon={Gem} size={60} color="onHero" />}
      heroContent={
        <Text variant="title" role="heading" color="onHero">
          {t('title')}
        </Text>
      }
    >
      <Section>
        <BenefitList />
      </Section>
    </HeroScreen>
  );
}
