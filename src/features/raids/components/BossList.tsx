import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { BossGroups } from '../../../../domain/src';
import type { ContentState } from '../../../api';
import { StaleNotice, useLastUpdatedText, useRefreshControl } from '../../../components/content';
import { Footnote, ScreenScrollView } from '../../../components/ui';
import { DeferredContent } from './DeferredContent';
import { TierSection } from './TierSection';
import { UpcomingBosses } from './UpcomingBosses';

/** Enough tiers to fill a phone's screen. */
const INITIAL_TIER_COUNT = 3;

interface BossListProps extends BossGroups {
  content: ContentState;
  nowMs: number;
  onOpen(bossId: string): void;
}

export function BossList({ current, upcoming, content, nowMs, onOpen }: BossListProps) {
  const { t } = useTranslation('raids');
  const lastUpdatedText = useLastUpdatedText(content);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const hasSamples = current.some(group => group.bosses.some(boss => boss.isSample));
  const notes = [!content.failure && lastUpdatedText, hasSamples && t('sampleNote')];
  const tierSections = current.map(group => (
    <TierSection key={group.tier} {...group} nowMs={nowMs} onOpen={onOpen} />
  ));

  return (
    <ScreenScrollView ref={scrollRef} refreshControl={useRefreshControl(content.refresh)}>
      <StaleNotice content={content} />
      {tierSections.slice(0, INITIAL_TIER_COUNT)}
      <DeferredContent>
        {tierSections.slice(INITIAL_TIER_COUNT)}
        {upcoming.length > 0 && <UpcomingBosses bosses={upcoming} nowMs={nowMs} onOpen={onOpen} />}
        <Footnote>{notes.filter(Boolean).join('\n')}</Footnote>
      </DeferredContent>
    </ScreenScrollView>
  );
}
