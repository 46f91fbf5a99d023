import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** The line under a form field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  if (error) {
    // The icon marks an error where colour cannot, as in the Retro theme.
    return (
      <Row gap="xs" align="flex-start">
        <Icon icon={CircleAlert} size={16} color="danger" />
        <Text variant="caption" color="danger" role="alert" style={styles.error}>
          {error}
        </Text>
      </Row>
    );
  }
  return hint === undefined ? null : (
    <Text variant="caption" color="secondary">
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { flexShrink: 1 } });
