import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../domain/src';
import { Button, Column, showToast, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useSendCode } from '../hooks/useSendCode';
import { RequestErrorNotice } from './RequestErrorNotice';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onCodeSent(): void;
}

/** Counts down from the moment it appears, which is when the first code was sent. */
export function ResendButton({ email, onCodeSent }: ResendButtonProps) {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  const sendCode = useSendCode();
  const [sentAtMs, setSentAtMs] = useState(() => clock.getNowMs());
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - sentAtMs) / SECOND_MS));
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const request = useAccountRequest(async () => {
    await sendCode(email);
    setSentAtMs(clock.getNowMs());
    onCodeSent();
    showToast({ message: t('code.resent'), tone: 'success' });
  });

  if (seconds > 0) {
    return (
      <Column justify="center" style={styles.countdown}>
        <Text variant="secondary" color="secondary" align="center">
          {t('code.resendIn', { seconds })}
        </Text>
      </Column>
    );
  }
  return (
    <>
      <Button
        isCompact
        variant="text"
        label={t('code.resend')}
        isLoading={request.isRunning}
        onPress={request.run}
      />
      <RequestErrorNotice error={request.error} />
    </>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: MIN_TOUCH_SIZE } });
