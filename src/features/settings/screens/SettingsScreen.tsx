import { useTranslation } from 'react-i18next';
import { RowGroup, Screen, ScreenScrollView, Section, TabHeader } from '../../../components/ui';
import { AccountSection } from '../../account';
import { RemindersRow } from '../../reminders';
import { TrainerProfileRow } from '../../rooms';
import { SubscriptionSection } from '../../subscription';
import { WidgetsRow } from '../../widgets';
import { AboutSection } from '../components/AboutSection';
import { CollectionSection } from '../components/CollectionSection';
import { LanguageRow } from '../components/LanguageRow';
import { ThemeRow } from '../components/ThemeRow';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.settings')} />}>
      <ScreenScrollView>
        <AccountSection />
        <SubscriptionSection />
        <Section title={t('preferences')}>
          <RowGroup>
            <LanguageRow />
            <ThemeRow />
            <TrainerProfileRow />
            <RemindersRow />
            <WidgetsRow />
          </RowGroup>
        </Section>
        <CollectionSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
