import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import type { PromoGuide } from '../../../../domain/src';
import { Button, Column, Row, Text } from '../../../components/ui';
import { useCopyText } from '../../../hooks/useCopyText';
import { useFormat } from '../../../i18n';
import { createStyles, spacing } from '../../../theme';
import { useCopiedCodes } from '../hooks/useCopiedCodes';

export function PromoCodeBox({ guide: { payload, validTo } }: { guide: PromoGuide }) {
  const { t } = useTranslation(['guides', 'common']);
  const styles = useStyles();
  const { localize, formatDate } = useFormat();
  const copyText = useCopyText();
  const { copiedCodes, markCopied } = useCopiedCodes();
  const isCopied = copiedCodes.includes(payload.code);

  function copyCode() {
    copyText(payload.code, t('promo.copied'));
    markCopied(payload.code);
  }

  return (
    <Column gap="s">
      <Column>
        <Text>{localize(payload.reward)}</Text>
        <Text variant="caption" color="secondary">
          {validTo
            ? t('endsOn', { date: formatDate(Date.parse(validTo), 'monthDay') })
            : t('promo.noExpiry')}
        </Text>
      </Column>
      <Row wrap justify="space-between" style={styles.box}>
        <Text variant="section" selectable style={styles.code}>
          {payload.code}
        </Text>
        <Button
          isCompact
          variant={isCopied ? 'secondary' : 'primary'}
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? 'common:copied' : 'common:copy')}
          onPress={copyCode}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius, borderWidth }) => ({
  box: {
    padding: spacing.s,
    paddingLeft: spacing.m,
    borderRadius: radius.control,
    borderWidth,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  code: { flexShrink: 1, letterSpacing: 1 },
}));
