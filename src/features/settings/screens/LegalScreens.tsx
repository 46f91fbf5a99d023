import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView, Section, StackHeader, Text } from '../../../components/ui';

function LegalScreen({ documentName }: { documentName: 'privacy' | 'terms' }) {
  const { t } = useTranslation('settings');
  const sections = Object.values(t(`${documentName}.sections`, { returnObjects: true }));
  return (
    <Screen header={<StackHeader title={t(`${documentName}.title`)} />}>
      <ScreenScrollView tabIndex={0}>
        {sections.map(({ title, text }) => (
          <Section key={title} title={title}>
            <Text color="secondary">{text}</Text>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

export function PrivacyScreen() {
  return <LegalScreen documentName="privacy" />;
}

export function TermsScreen() {
  return <LegalScreen documentName="terms" />;
}
