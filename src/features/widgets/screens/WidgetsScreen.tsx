import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder, StaleNotice } from '../../../components/content';
import {
  ActionButtons,
  Notice,
  Screen,
  ScreenScrollView,
  Section,
  SkeletonBlock,
  StackHeader,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { WIDGET_SIZES } from '../../../services/widgets';
import { useIsSubscriber } from '../../../store/session';
import { useEvents } from '../../events';
import { WIDGET_HEIGHT } from '../components/WidgetPreview';
import { WidgetSection } from '../components/WidgetSection';
import { buildWidgetTimeline } from '../utils/buildWidgetTimeline';

export function WidgetsScreen({ navigation }: ScreenProps<'Widgets'>) {
  const { t, i18n: translator } = useTranslation('widgets');
  const format = useFormat();
  const nowMs = useNow();
  const isSubscriber = useIsSubscriber();
  const content = useEvents();
  const events = content.value;
  // The preview is never locked: it shows a free player what Dexday Plus adds.
  const entry = useMemo(
    () =>
      events &&
      buildWidgetTimeline({ events, nowMs, plusExpiresAtMs: Infinity, translator, format })[0],
    [events, nowMs, translator, format],
  );
  const unlockButton = {
    label: t('unlock'),
    icon: LockOpen,
    onPress: () => navigation.navigate('Paywall'),
  };

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      actions={!isSubscriber && <ActionButtons primary={unlockButton} />}
    >
      {entry ? (
        <ScreenScrollView>
          <StaleNotice content={content} />
          <Section>
            {isSubscriber ? (
              <Notice icon={Info} message={t('summary')} detail={t('instructions')} />
            ) : (
              <Notice icon={Lock} message={t('plusOnly')} detail={t('benefit')} />
            )}
          </Section>
          {WIDGET_SIZES.map(size => (
            <WidgetSection key={size} entry={entry} size={size} />
          ))}
        </ScreenScrollView>
      ) : (
        <ContentPlaceholder content={content}>
          {WIDGET_SIZES.map(size => (
            <Section key={size}>
              <SkeletonBlock height={WIDGET_HEIGHT} radius="hero" />
            </Section>
          ))}
        </ContentPlaceholder>
      )}
    </Screen>
  );
}
