import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../domain/src';
import { Column, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';

const URGENT_SECONDS = 30;

interface CountdownProps {
  /** On the phone's clock. The server enforces the deadline. */
  deadlineMs: number;
  label: string;
}

export function Countdown({ deadlineMs, label }: CountdownProps) {
  const seconds = Math.max(0, Math.floor((deadlineMs - useNow(SECOND_MS)) / SECOND_MS));
  return (
    <Column accessible role="timer" align="flex-end" style={styles.countdown}>
      <Text variant="title" color={seconds <= URGENT_SECONDS ? 'danger' : 'accent'} isTabular>
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { marginLeft: 'auto', maxWidth: '100%' },
});
