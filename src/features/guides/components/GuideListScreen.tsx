import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GuideKind } from '../../../../domain/src';
import { Screen, SearchField, StackHeader } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { type GuideDefinition, GuideResults } from './GuideResults';

interface GuideListScreenProps<Kind extends GuideKind, Row> extends GuideDefinition<Kind, Row> {
  initialQuery?: string;
}

/** The frame that the four guides share: a search field above its results. */
export function GuideListScreen<Kind extends GuideKind, Row>({
  initialQuery = '',
  ...definition
}: GuideListScreenProps<Kind, Row>) {
  const { t } = useTranslation('guides');
  const styles = useStyles();
  // A link that repeats the parameter gives an array.
  const [query, setQuery] = useState(initialQuery.toString());
  const kind: GuideKind = definition.kind;
  return (
    <Screen header={<StackHeader title={t(`${kind}.title`)} />}>
      <View style={styles.search}>
        <SearchField value={query} placeholder={t(`${kind}.search`)} onChange={setQuery} />
      </View>
      <GuideResults {...definition} query={useDeferredValue(query)} onChangeQuery={setQuery} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  search: {
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    paddingBottom: spacing.xs,
    backgroundColor: colors.section,
  },
}));
