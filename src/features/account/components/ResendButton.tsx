import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../../domain/src';
import { Button, Column, showToast, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useSendCode } from '../hooks/useSendCode';
import { getCodeRequestStore } from '../utils/codeRequest';
import { RequestErrorNotice } from './RequestErrorNotice';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ onCodeSent }: { onCodeSent(): void }) {
  const { t } = useTranslation('account');
  const sendCode = useSendCode();
  const { email, sentAtMs } = useStore(getCodeRequestStore(useServices()));
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - sentAtMs) / SECOND_MS));
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const request = useAccountRequest(async () => {
    await sendCode(email);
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
