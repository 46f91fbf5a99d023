import { Text } from './Text';

/** The line under a form field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  const message = error ?? hint;
  return message === undefined ? null : (
    <Text
      variant="caption"
      color={error ? 'danger' : 'secondary'}
      role={error ? 'alert' : undefined}
    >
      {message}
    </Text>
  );
}
