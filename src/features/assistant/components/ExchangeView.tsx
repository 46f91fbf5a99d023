import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerSource } from '../../../api/schema.generated';
import { Button, Column, Notice, Row, Skeleton, SkeletonBlock, Text } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import type { Chat } from '../hooks/useChat';
import type { Exchange } from '../utils/conversation';
import { ReplyView } from './ReplyView';

interface ExchangeViewProps {
  exchange: Exchange;
  chat: Chat;
  isLatest: boolean;
  onOpenSource(source: AnswerSource): void;
}

function FailedReply({ exchange, chat }: Pick<ExchangeViewProps, 'exchange' | 'chat'>) {
  const { t } = useTranslation(['assistant', 'common']);
  const isOverLimit = exchange.errorCode === 'rate_limited';
  return (
    <Column gap="s">
      <Notice
        icon={CircleAlert}
        tone={isOverLimit ? 'warning' : 'danger'}
        message={t(isOverLimit ? 'failed.limit' : 'failed.error')}
      />
      <Row>
        <Button
          isCompact
          variant="secondary"
          icon={RotateCw}
          label={t('common:retry')}
          isDisabled={!chat.canRetry(exchange)}
          onPress={() => chat.retryQuestion(exchange)}
        />
      </Row>
    </Column>
  );
}

export function ExchangeView({ exchange, chat, isLatest, onOpenSource }: ExchangeViewProps) {
  const styles = useStyles();
  const { request, reply } = exchange;
  const isPending = request.requestId === chat.pendingId;
  return (
    <Column gap="m">
      <View style={styles.bubble}>
        <Text selectable style={styles.question}>
          {request.question}
        </Text>
      </View>
      <View aria-live={isLatest ? 'polite' : undefined}>
        {reply && (
          <ReplyView
            reply={reply}
            onOpenSource={onOpenSource}
            onAsk={isLatest && chat.canAsk ? chat.askQuestion : undefined}
          />
        )}
        {!reply && isPending && (
          <Skeleton>
            <Column gap="s">
              <SkeletonBlock width="90%" height={14} />
              <SkeletonBlock width="55%" height={14} />
            </Column>
          </Skeleton>
        )}
        {!reply && !isPending && <FailedReply exchange={exchange} chat={chat} />}
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: spacing.s,
    borderRadius: radius.hero,
    borderBottomRightRadius: radius.badge,
    backgroundColor: colors.accentFill,
  },
  question: { color: colors.onAccentFill },
}));
