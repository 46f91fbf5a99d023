import Copy from 'lucide-react-native/icons/copy';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';

interface CopyPanelProps {
  label: string;
  /** Names what is copied, for screen readers. */
  copyLabel: string;
  onCopy(): void;
}

/** Shows the text that the player takes into the game. */
export function CopyPanel({
  label,
  copyLabel,
  onCopy,
  children,
}: PropsWithChildren<CopyPanelProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" style={styles.panel}>
      <Column style={styles.texts}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {children}
      </Column>
      <Button
        isCompact
        icon={Copy}
        label={t('copy')}
        accessibilityLabel={copyLabel}
        onPress={onCopy}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = createStyles(({ tones, radius }) => ({
  panel: {
    paddingHorizontal: 14,
    paddingVertical: spacing.m,
    borderRadius: radius.card,
    backgroundColor: tones.accent.tint,
  },
  texts: { flexGrow: 100, flexShrink: 1, maxWidth: '100%', gap: 2 },
  button: { flexGrow: 1, borderRadius: radius.round },
}));
