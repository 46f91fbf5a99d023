import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import type { FeaturedEntry } from '../../../../domain/src';
import { useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Card, Column, Section, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { OwnedCopiesText } from '../../raids';

const CARD_WIDTH = 140;

function FeaturedCard({ entry }: { entry: FeaturedEntry }) {
  const { t } = useTranslation('events');
  const { localize } = useFormat();
  const { getSpeciesName, getMoveName } = useGameNames();
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.card, { width: CARD_WIDTH * Math.max(1, fontScale) }]}>
      <CreatureTile species={entry} size={88} isFullWidth canBeShiny={entry.shinyAvailable} />
      <Column style={styles.texts}>
        <Text variant="item">{getSpeciesName(entry)}</Text>
        {entry.exclusiveMove && (
          <Text variant="caption" color="accent">
            {t('detail.learns', { move: getMoveName(entry.exclusiveMove) })}
          </Text>
        )}
        {entry.note && (
          <Text variant="caption" color="secondary">
            {localize(entry.note)}
          </Text>
        )}
        <OwnedCopiesText species={entry} />
      </Column>
    </Card>
  );
}

export function FeaturedCreatures({ entries }: { entries: FeaturedEntry[] }) {
  const { t } = useTranslation('events');
  return (
    <Section title={t('detail.featured')}>
      <FlatList
        horizontal
        data={entries}
        renderItem={({ item }) => <FeaturedCard entry={item} />}
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.l },
  rowContent: { gap: spacing.section, paddingHorizontal: spacing.l },
  card: { flexGrow: 1, padding: spacing.section },
  texts: { gap: 2 },
});
