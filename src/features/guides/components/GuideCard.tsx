import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Guide, type GuideKind, listGuideEncounters } from '../../../../domain/src';
import { CreatureArtwork } from '../../../components/creature';
import { Card, Column, IconTile, Row, SkeletonBlock, Text } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsDetailOpen } from '../../../navigation/OpenDetailContext';
import { useAppNavigation } from '../../../navigation/types';
import { spacing, useTheme } from '../../../theme';
import { GUIDE_STYLES } from '../utils/guideStyles';

const PREVIEW_COUNT = 2;

interface GuideCardProps {
  kind: GuideKind;
  /** Undefined until they have loaded. */
  guides: Guide[] | undefined;
  isLoading: boolean;
}

export function GuideCard({ kind, guides, isLoading }: GuideCardProps) {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  const { screenName, icon, colorType } = GUIDE_STYLES[kind];
  const previews = (guides ?? [])
    .flatMap(guide => listGuideEncounters(guide).slice(0, 1))
    .slice(0, PREVIEW_COUNT);

  return (
    <Card
      isHighlighted={useIsDetailOpen(screenName)}
      onPress={() => navigation.navigate(screenName)}
      style={[styles.card, useHasLargeText() && styles.fullWidthCard]}
    >
      <Row justify="space-between" gap="xs">
        <IconTile icon={icon} tone={useTheme().types[colorType]} />
        <Row gap="none">
          {previews.map((species, index) => (
            <CreatureArtwork key={index} species={species} size={30} />
          ))}
        </Row>
      </Row>
      <Column gap="xs">
        <Text variant="item">{t(`${kind}.title`)}</Text>
        {isLoading && <SkeletonBlock width={64} height={16} />}
        {guides && (
          <Text variant="caption" color="secondary">
            {t(`${kind}.count`, { count: guides.length })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '46%', gap: spacing.m },
  fullWidthCard: { flexBasis: '100%' },
});
