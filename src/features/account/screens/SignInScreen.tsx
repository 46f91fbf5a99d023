import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, EmptyState, Screen, showToast, StackHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useIsStoreLoaded } from '../../../hooks/useIsStoreLoaded';
import { useAccount, useIsSignedIn } from '../../../store/session';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import {
  clearCodeRequest,
  discardCode,
  getCodeRequestStore,
  hasUnexpiredCode,
} from '../utils/codeRequest';

function SignInSteps({ onSignedIn }: { onSignedIn(email: string): void }) {
  const services = useServices();
  const { email } = useStore(getCodeRequestStore(services));
  const [step, setStep] = useState(() => (hasUnexpiredCode(services) ? 'code' : 'email'));

  function showEmailStep() {
    discardCode(services);
    setStep('email');
  }

  return step === 'email' ? (
    <EmailStep initialEmail={email} onCodeSent={() => setStep('code')} />
  ) : (
    <CodeStep email={email} onChangeEmail={showEmailStep} onSignedIn={() => onSignedIn(email)} />
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['account', 'common']);
  const services = useServices();
  const isLoaded = useIsStoreLoaded(getCodeRequestStore(services));
  const isSignedIn = useIsSignedIn();
  const account = useAccount();

  function finishSignIn(email: string) {
    clearCodeRequest(services);
    showToast({ message: t('signedIn', { email }), tone: 'success' });
    // The player can leave the screen while the request is pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const header = <StackHeader title={t('common:signIn')} />;
  // A link, another tab or a restored stack can show this screen during a session.
  if (isSignedIn) {
    return (
      <Screen isPlain header={header}>
        <EmptyState icon={CircleCheck} title={t('signedInTitle')} message={account?.email}>
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return isLoaded ? <SignInSteps onSignedIn={finishSignIn} /> : <Screen isPlain header={header} />;
}
