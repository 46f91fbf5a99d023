import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnswerSource, AssistantReply } from '../../../api/schema.generated';
import { Chip, ChipRow, Column, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { SOURCE_ICONS } from '../utils/sourceIcons';
import { CounterCard } from './CounterCard';
import { RowCard } from './RowCard';

interface ReplyViewProps {
  reply: AssistantReply;
  onOpenSource(source: AnswerSource): void;
  /** Undefined hides the suggestions. */
  onAsk?(question: string): void;
}

export function ReplyView({ reply, onOpenSource, onAsk }: ReplyViewProps) {
  const { t } = useTranslation('assistant');
  const { answer, rows, counters, lockedCounterCount, sources, suggestions } = reply;
  return (
    <Column gap="s">
      <Text selectable>{answer}</Text>
      {counters.length + lockedCounterCount > 0 && (
        <CounterCard reply={reply} onOpenSource={onOpenSource} />
      )}
      {rows.length > 0 && <RowCard rows={rows} onOpenSource={onOpenSource} />}
      {sources.length > 0 && (
        <ChipRow>
          <Text variant="caption" color="secondary" style={styles.label}>
            {t('sources')}
          </Text>
          {sources.map(source => (
            <Chip
              key={source.kind + source.id}
              icon={SOURCE_ICONS[source.kind]}
              label={source.label}
              onPress={() => onOpenSource(source)}
            />
          ))}
        </ChipRow>
      )}
      {onAsk && suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(({ label, question }) => (
            <Chip
              key={question}
              icon={CornerDownRight}
              label={label}
              onPress={() => onAsk(question)}
            />
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'center' },
  // A chip's touch target is taller than its outline, which spaces the lines.
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
});
