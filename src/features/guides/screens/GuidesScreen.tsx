import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUIDE_KINDS, selectGuides } from '../../../../domain/src';
import { StaleNotice, useLastUpdatedText, useRefreshControl } from '../../../components/content';
import {
  Card,
  Column,
  Row,
  Screen,
  ScreenScrollView,
  SectionHeader,
  TabHeader,
  Text,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { AssistantCard } from '../components/AssistantCard';
import { GuideCard } from '../components/GuideCard';
import { PromoCodeBox } from '../components/PromoCodeBox';
import { useGuides } from '../hooks/useGuides';

export function GuidesScreen() {
  const { t } = useTranslation(['guides', 'common']);
  const content = useGuides();
  const lastUpdatedText = useLastUpdatedText(content);
  const guides = content.value;
  const [latestPromo] = selectGuides(guides ?? [], 'promo').sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );

  return (
    <Screen header={<TabHeader title={t('common:tabs.guides')} />}>
      <ScreenScrollView refreshControl={useRefreshControl(content.refresh)}>
        <StaleNotice content={content} />
        <Column gap="m" style={styles.content}>
          <AssistantCard />
          <Row wrap gap="section" align="stretch">
            {GUIDE_KINDS.map(kind => (
              <GuideCard
                key={kind}
                kind={kind}
                guides={guides && selectGuides(guides, kind)}
                isLoading={!guides && !content.failure}
              />
            ))}
          </Row>
          {latestPromo && (
            <Card style={styles.promo}>
              <SectionHeader title={t('promo.latest')} />
              <PromoCodeBox guide={latestPromo} />
            </Card>
          )}
          {guides && !content.failure && (
            <Text variant="caption" color="secondary" align="center">
              {lastUpdatedText}
            </Text>
          )}
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.l, paddingVertical: spacing.m },
  promo: { padding: spacing.l },
});
