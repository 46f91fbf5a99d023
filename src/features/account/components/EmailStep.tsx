import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isValidEmail, normalizeEmail } from '../../../../domain/src';
import { TextField } from '../../../components/ui';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useSendCode } from '../hooks/useSendCode';
import { RequestErrorNotice } from './RequestErrorNotice';
import { SignInLayout } from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('account');
  const sendCode = useSendCode();
  const [email, setEmail] = useState(initialEmail);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const request = useAccountRequest(async () => {
    setHasSubmitted(true);
    if (isValidEmail(email)) {
      await sendCode(normalizeEmail(email));
      onCodeSent();
    }
  });

  return (
    <SignInLayout
      icon={Mail}
      title={t('email.title')}
      message={t('benefits')}
      action={{ label: t('email.send'), isLoading: request.isRunning, onPress: request.run }}
    >
      <TextField
        label={t('email.label')}
        hint={t('email.hint')}
        error={hasSubmitted && !isValidEmail(email) ? t('email.invalid') : undefined}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={request.run}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <RequestErrorNotice error={request.error} />
    </SignInLayout>
  );
}
