import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { MAX_QUESTION_LENGTH } from '../../../../domain/src';
import { Column, Icon, InputBox, Notice, Row, Text, Touchable } from '../../../components/ui';
import { createStyles, MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import type { Chat } from '../hooks/useChat';

const LENGTH_INDICATOR_THRESHOLD = 400;

export function Composer({ chat }: { chat: Chat }) {
  const { t } = useTranslation(['assistant', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { chatStore, quota } = chat;
  const draft = useStore(chatStore, state => state.draft);
  const canSend = chat.canAsk && draft.trim() !== '';

  function sendDraft() {
    if (canSend) {
      Keyboard.dismiss();
      chat.askQuestion(draft.trim());
      chatStore.setState({ draft: '' });
    }
  }

  if (quota?.remaining === 0) {
    return (
      <Notice
        icon={Hourglass}
        tone="warning"
        message={t('quota.usedUp', { limit: quota.limit })}
        detail={quota.resetText}
      />
    );
  }
  return (
    <Column gap="s">
      {!chat.isOnline && (
        <Notice
          icon={WifiOff}
          tone="neutral"
          message={t('common:needsConnection.title')}
          detail={t('offline')}
        />
      )}
      <Row>
        <InputBox
          aria-label={t('question')}
          placeholder={t('placeholder')}
          value={draft}
          onChangeText={text => chatStore.setState({ draft: text })}
          onSubmitEditing={sendDraft}
          returnKeyType="send"
          // Autocorrection rewrites the names of creatures.
          autoCorrect={false}
          maxLength={MAX_QUESTION_LENGTH}
          boxStyle={styles.input}
        />
        <Touchable
          aria-label={t('send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.send, !canSend && styles.disabledSend]}
        >
          <Icon
            icon={ArrowUp}
            size={22}
            tintColor={canSend ? colors.onAccentFill : colors.disabledText}
            isBold
          />
        </Touchable>
      </Row>
      {draft.length >= LENGTH_INDICATOR_THRESHOLD && (
        <Text
          variant="caption"
          color="secondary"
          align="right"
        >{`${draft.length}/${MAX_QUESTION_LENGTH}`}</Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius, buttonBorderWidth }) => ({
  input: { flex: 1, borderRadius: radius.round },
  send: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
  disabledSend: {
    borderWidth: buttonBorderWidth,
    borderStyle: 'dashed',
    borderColor: colors.disabledText,
    backgroundColor: colors.disabledFill,
  },
}));
