import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setStep('code');
  }

  function finishSignIn() {
    showToast({ message: t('signedIn', { email }), tone: 'success' });
    // The player can leave the screen while the request is pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return step === 'email' ? (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  ) : (
    <CodeStep email={email} onChangeEmail={() => setStep('email')} onSignedIn={finishSignIn} />
  );
}
