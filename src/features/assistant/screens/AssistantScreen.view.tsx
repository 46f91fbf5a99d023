import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { Screen, StackHeader } from '../../../components/ui';
import { spacing } from '../../../theme';
import { ChatMenu } from '../components/ChatMenu';
import { Composer } from '../components/Composer';
import { ExchangeView } from '../components/ExchangeView';
import { RecordSheet } from '../components/RecordSheet';
import { Welcome } from '../components/Welcome';
import type { Chat } from '../hooks/useChat';
import { useSourceOpener } from '../hooks/useSourceOpener';

export function AssistantView({ chat }: { chat: Chat }) {
  const { t } = useTranslation('assistant');
  const { openSource, sheet, closeSheet } = useSourceOpener();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledKeyRef = useRef<string>(undefined);
  const latest = chat.exchanges[chat.exchanges.length - 1];

  /** Shows a new question or reply from its start, since a long answer exceeds the screen. */
  function scrollToLatest({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const key = `${latest?.request.requestId}/${latest?.reply !== undefined}`;
    const animated = scrolledKeyRef.current !== undefined;
    if (scrolledKeyRef.current !== key) {
      scrolledKeyRef.current = key;
      requestAnimationFrame(() =>
        scrollRef.current?.scrollTo({ y: layout.y - spacing.l, animated }),
      );
    }
  }

  return (
    <Screen
      isPlain
      header={<StackHeader title={t('title')} actions={<ChatMenu chat={chat} />} />}
      actions={<Composer chat={chat} />}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {chat.isLoaded && !latest && <Welcome chat={chat} />}
        {chat.exchanges.map(exchange => (
          <View
            key={exchange.request.requestId}
            onLayout={exchange === latest ? scrollToLatest : undefined}
          >
            <ExchangeView
              exchange={exchange}
              chat={chat}
              isLatest={exchange === latest}
              onOpenSource={openSource}
            />
          </View>
        ))}
      </ScrollView>
      {sheet && <RecordSheet {...sheet} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.l, padding: spacing.l } });
