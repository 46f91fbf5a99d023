import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { Button, Column } from '../../../components/ui';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { CodeField } from './CodeField';
import { RequestErrorNotice } from './RequestErrorNotice';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn(): void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation('account');
  const entry = useCodeEntry(email, onSignedIn);
  return (
    <SignInLayout
      icon={MailCheck}
      title={t('code.title')}
      message={t('code.message', { email })}
      action={{ label: t('code.verify'), isLoading: entry.isVerifying, onPress: entry.submit }}
    >
      <CodeField
        code={entry.code}
        error={entry.problem && t(`code.problems.${entry.problem}`)}
        onChangeText={entry.changeCode}
      />
      <RequestErrorNotice error={entry.requestError} />
      <Column gap="xs">
        <Button
          isCompact
          variant="secondary"
          icon={ClipboardPaste}
          label={t('code.paste')}
          onPress={entry.pasteCode}
        />
        <ResendButton onCodeSent={entry.reset} />
        <Button isCompact variant="text" label={t('code.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </SignInLayout>
  );
}
