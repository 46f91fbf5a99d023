import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { BossGroups } from '../../../../domain/src';
import type { ContentState } from '../../../api';
import { StaleNotice, useLastUpdatedText, useRefreshControl } from '../../../components/content';
import { CreatureTile } from '../../../components/creature';
import { Footnote, ListRow, RowGroup, ScreenScrollView, Section } from '../../../components/ui';
import { useBossTexts } from '../hooks/useBossTexts';
import { BossTypes } from './BossTypes';
import { TierSection } from './TierSection';

interface BossListProps extends BossGroups {
  content: ContentState;
  nowMs: number;
  onOpen(bossId: string): void;
}

export function BossList({ current, upcoming, content, nowMs, onOpen }: BossListProps) {
  const { t } = useTranslation('raids');
  const { getBossName, getTierLabel, describeAvailability } = useBossTexts();
  const lastUpdatedText = useLastUpdatedText(content);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const hasSamples = current.some(group => group.bosses.some(boss => boss.isSample));
  const notes = [!content.failure && lastUpdatedText, hasSamples && t('sampleNote')];

  return (
    <ScreenScrollView ref={scrollRef} refreshControl={useRefreshControl(content.refresh)}>
      <StaleNotice content={content} />
      {current.map(group => (
        <TierSection key={group.tier} {...group} nowMs={nowMs} onOpen={onOpen} />
      ))}
      {upcoming.length > 0 && (
        <Section title={t('upcoming')}>
          <RowGroup>
            {upcoming.map(boss => (
              <ListRow
                key={boss.id}
                leading={<CreatureTile species={boss} size={52} canBeShiny={boss.shiny} />}
                title={getBossName(boss)}
                subtitle={`${getTierLabel(boss.tier)} · ${describeAvailability(boss, nowMs)}`}
                trailing={<BossTypes boss={boss} />}
                onPress={() => onOpen(boss.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Footnote>{notes.filter(Boolean).join('\n')}</Footnote>
    </ScreenScrollView>
  );
}
