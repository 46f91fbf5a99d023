import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { groupBosses } from '../../../../domain/src';
import { ContentPlaceholder, EmptyContent } from '../../../components/content';
import { Column, Row, Screen, Section, SkeletonBlock, TabHeader } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/types';
import { QueueBanner } from '../../rooms';
import { BossList } from '../components/BossList';
import { useBosses } from '../hooks/useBosses';

function TierSkeleton() {
  const card = (
    <Column fill>
      <SkeletonBlock height={168} radius="card" />
    </Column>
  );
  return (
    <Section>
      <SkeletonBlock width={80} height={18} />
      <Row gap="section">
        {card}
        {card}
      </Row>
    </Section>
  );
}

export function RaidsScreen({ navigation }: ScreenProps<'Raids'>) {
  const { t } = useTranslation(['raids', 'common']);
  const content = useBosses();
  const nowMs = useNow();
  const groups = content.value && groupBosses(content.value, nowMs);

  return (
    <Screen
      header={
        <TabHeader title={t('common:tabs.raids')}>
          <QueueBanner />
        </TabHeader>
      }
    >
      {!groups ? (
        <ContentPlaceholder content={content}>
          <TierSkeleton />
          <TierSkeleton />
          <TierSkeleton />
        </ContentPlaceholder>
      ) : groups.current.length + groups.upcoming.length === 0 ? (
        <EmptyContent
          content={content}
          icon={Swords}
          title={t('none.title')}
          message={t('none.message')}
        />
      ) : (
        <BossList
          {...groups}
          content={content}
          nowMs={nowMs}
          onOpen={bossId => navigation.navigate('BossDetail', { bossId })}
        />
      )}
    </Screen>
  );
}
