import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gem from 'lucide-react-native/icons/gem';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../api';
import {
  ActionButtons,
  ConfirmSheet,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  showToast,
  StackHeader,
} from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
import { endSession, useAccount, useIsSignedIn } from '../../../store/session';
import { useTheme } from '../../../theme';
import { clearAssistantHistory } from '../../assistant';
import { clearTrainerProfile } from '../../rooms';
import { RequestErrorNotice } from '../components/RequestErrorNotice';
import { SignInPrompt } from '../components/SignInPrompt';
import { useAccountRequest } from '../hooks/useAccountRequest';

const CONSEQUENCES = [
  { name: 'server', icon: CloudOff, tone: 'danger' },
  { name: 'phone', icon: Smartphone, tone: 'success' },
  { name: 'subscription', icon: Gem, tone: 'warning' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('account');
  const services = useServices();
  const api = useApi();
  const { tones } = useTheme();
  const account = useAccount();
  const isSignedIn = useIsSignedIn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useAccountRequest(async () => {
    await api.DELETE('/account');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    await endSession(services);
    if (account) {
      clearTrainerProfile(services, account.id);
      await clearAssistantHistory(services, account.id);
    }
    showToast({ message: t('deletion.done') });
  });

  const header = <StackHeader title={t('deletion.title')} />;
  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignInPrompt />
      </Screen>
    );
  }
  const deleteButton = {
    variant: 'danger' as const,
    label: t('deletion.action'),
    isLoading: deletion.isRunning,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <Screen isPlain header={header} actions={<ActionButtons primary={deleteButton} />}>
      <ScreenScrollView>
        <Section title={t('deletion.heading')} detail={account?.email}>
          <RequestErrorNotice error={deletion.error} />
          <RowGroup>
            {CONSEQUENCES.map(({ name, icon, tone }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} tone={tones[tone]} />}
                title={t(`deletion.${name}.title`)}
                subtitle={t(`deletion.${name}.detail`)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('deletion.question')}
        message={t('deletion.warning')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={deletion.run}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
