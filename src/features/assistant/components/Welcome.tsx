import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, IconTile, ListRow, RowGroup, Text } from '../../../components/ui';
import type { Chat } from '../hooks/useChat';
import { SOURCE_ICONS } from '../utils/sourceIcons';

const EXAMPLE_KINDS = ['event', 'boss', 'move', 'egg'] as const;

export function Welcome({ chat }: { chat: Chat }) {
  const { t } = useTranslation('assistant');
  const { quota } = chat;
  return (
    <Column fill gap="xl" justify="center">
      <Column gap="s" align="center">
        <IconTile icon={MessageCircleQuestionMark} size={64} />
        <Text variant="figure" role="heading" align="center">
          {t('welcome.title')}
        </Text>
        <Text color="secondary" align="center">
          {t('welcome.message')}
        </Text>
      </Column>
      <Card style={styles.examples}>
        <RowGroup>
          {EXAMPLE_KINDS.map(kind => (
            <ListRow
              key={kind}
              leading={<IconTile icon={SOURCE_ICONS[kind]} size={36} />}
              title={t(`examples.${kind}`)}
              disabled={!chat.canAsk}
              onPress={() => chat.askQuestion(t(`examples.${kind}`))}
            />
          ))}
        </RowGroup>
      </Card>
      {quota && quota.remaining > 0 && (
        <Text variant="caption" color="secondary" align="center">
          {[t('quota.summary', { ...quota }), quota.resetText].filter(Boolean).join(' · ')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ examples: { paddingVertical: 0 } });
