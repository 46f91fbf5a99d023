import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import type { FeaturedEntry } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Card, Column, Section, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { OwnedCopiesText } from '../../raids';

const CARD_WIDTH = 136;

/** A wide card fills its row, with the artwork beside the text. */
function FeaturedCard({ entry, isWide }: { entry: FeaturedEntry; isWide?: boolean }) {
  const { t } = useTranslation('events');
  const { localize } = useFormat();
  const { getSpeciesName, getMoveName, getTypeName } = useGameNames();
  const types = useCatalog().findSpecies(entry)?.types;
  const width = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Card style={[styles.card, isWide ? styles.wideCard : { width }]}>
      <CreatureTile
        species={entry}
        size={88}
        isFullWidth={!isWide}
        canBeShiny={entry.shinyAvailable}
      />
      <Column fill={isWide} style={styles.texts}>
        <Text variant="item">{getSpeciesName(entry)}</Text>
        {types && (
          <Text variant="caption" color="secondary">
            {types.map(getTypeName).join(' · ')}
          </Text>
        )}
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
      {entries.length === 1 ? (
        <FeaturedCard entry={entries[0]!} isWide />
      ) : (
        <FlatList
          horizontal
          data={entries}
          renderItem={({ item }) => <FeaturedCard entry={item} />}
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.rowContent}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.l },
  rowContent: { gap: spacing.section, paddingHorizontal: spacing.l },
  card: { flexGrow: 1, padding: spacing.section },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  texts: { gap: 2 },
});
