import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  ConfirmSheet,
  IconButton,
  ProgressBar,
  Sheet,
  Text,
  Touchable,
} from '../../../components/ui';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import type { Chat } from '../hooks/useChat';

/** The header's actions: the questions that remain, and clearing the history. */
export function ChatMenu({ chat: { quota, exchanges, clearHistory } }: { chat: Chat }) {
  const { t } = useTranslation('assistant');
  const [openSheet, setOpenSheet] = useState<'quota' | 'clear'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      {quota && (
        <>
          <Touchable
            onPress={() => setOpenSheet('quota')}
            style={[styles.remaining, exchanges.length === 0 && styles.lastAction]}
          >
            <Text
              variant="secondary"
              color={quota.remaining === 0 ? 'warning' : 'secondary'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('remaining', { count: quota.remaining })}
            </Text>
          </Touchable>
          <Sheet isOpen={openSheet === 'quota'} title={t('quota.title')} onClose={closeSheet}>
            <Column gap="s">
              <Text variant="item">{t('quota.summary', { ...quota })}</Text>
              <ProgressBar fraction={quota.remaining / quota.limit} />
              {quota.resetText !== undefined && <Text color="secondary">{quota.resetText}</Text>}
            </Column>
          </Sheet>
        </>
      )}
      {exchanges.length > 0 && (
        <IconButton
          icon={Trash}
          size={20}
          color="secondary"
          label={t('clear.action')}
          onPress={() => setOpenSheet('clear')}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'clear'}
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
        onConfirm={clearHistory}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lastAction: { paddingRight: spacing.section },
  remaining: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
