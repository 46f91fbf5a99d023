import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Catalog, GuideKind, GuideOfKind } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import {
  ContentPlaceholder,
  StaleNotice,
  useLastUpdatedText,
  useRefreshControl,
} from '../../../components/content';
import {
  Button,
  EmptyState,
  Footnote,
  GroupHeader,
  GroupItem,
  Screen,
  SearchField,
  Section,
  SkeletonRows,
  StackHeader,
} from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { useGuidesOfKind } from '../hooks/useGuides';
import { GUIDE_STYLES } from '../utils/guideStyles';

export interface GuideGroup<Row> {
  title: string;
  rows: Row[];
}

type ListItem<Row> = { title: string } | { row: Row; isLast: boolean };

interface GuideListScreenProps<Kind extends GuideKind, Row> {
  kind: Kind;
  initialQuery?: string;
  /** Returns the rows that match `query`, under their headings. */
  buildGroups(guides: GuideOfKind<Kind>[], query: string, catalog: Catalog): GuideGroup<Row>[];
  renderRow(row: Row): ReactElement;
}

/** What the four guides share: search, grouped rows, the saved copy and every state. */
export function GuideListScreen<Kind extends GuideKind, Row>({
  kind,
  initialQuery = '',
  buildGroups,
  renderRow,
}: GuideListScreenProps<Kind, Row>) {
  const { t } = useTranslation(['guides', 'common']);
  const styles = useStyles();
  const catalog = useCatalog();
  const content = useGuidesOfKind(kind);
  const refreshControl = useRefreshControl(content.refresh);
  const lastUpdatedText = useLastUpdatedText(content);
  const listRef = useRef<FlashListRef<ListItem<Row>>>(null);
  // A link that repeats the parameter gives an array.
  const [query, setQuery] = useState(initialQuery.toString());
  const appliedQuery = useDeferredValue(query);
  const guides = content.value;
  // The typed `t` needs the union, not the type parameter.
  const textKey: GuideKind = kind;

  const items = buildGroups(guides ?? [], appliedQuery, catalog)
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }): ListItem<Row>[] => [
      { title },
      ...rows.map((row, index) => ({ row, isLast: index === rows.length - 1 })),
    ]);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item, index }: { item: ListItem<Row>; index: number }) {
    return 'title' in item ? (
      <GroupHeader
        title={item.title}
        detail={index === 0 && !content.failure ? lastUpdatedText : undefined}
      />
    ) : (
      <GroupItem isLast={item.isLast}>{renderRow(item.row)}</GroupItem>
    );
  }

  function renderBody() {
    if (!guides) {
      return (
        <ContentPlaceholder content={content}>
          <Section>
            <SkeletonRows rowCount={9} />
          </Section>
        </ContentPlaceholder>
      );
    }
    if (guides.length === 0) {
      return (
        <EmptyState
          icon={GUIDE_STYLES[kind].icon}
          title={t(`${textKey}.empty`)}
          message={t('emptyMessage')}
        />
      );
    }
    if (items.length === 0) {
      return (
        <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')}>
          <Button variant="secondary" label={t('noMatch.showAll')} onPress={() => setQuery('')} />
        </EmptyState>
      );
    }
    return (
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={item => ('title' in item ? 'header' : 'row')}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
        refreshControl={refreshControl}
        ListHeaderComponent={<StaleNotice content={content} />}
        ListFooterComponent={
          <Footnote>
            {t(`${textKey}.note`)} {guides.some(guide => guide.isSample) && t('sampleNote')}
          </Footnote>
        }
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t(`${textKey}.title`)} />}>
      <View style={styles.search}>
        <SearchField value={query} placeholder={t(`${textKey}.search`)} onChange={changeQuery} />
      </View>
      {renderBody()}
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
