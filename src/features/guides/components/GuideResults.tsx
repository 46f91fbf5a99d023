import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Catalog, GuideKind, GuideOfKind } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import {
  ContentPlaceholder,
  EmptyContent,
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
  Section,
  SkeletonRows,
} from '../../../components/ui';
import { useGuidesOfKind } from '../hooks/useGuides';
import { GUIDE_STYLES } from '../utils/guideStyles';

/** In screen heights. The default of 21 would render a whole guide on every keystroke. */
const WINDOW_SIZE = 3;

interface GuideGroup<Row> {
  title: string;
  rows: Row[];
}

export interface GuideDefinition<Kind extends GuideKind, Row> {
  kind: Kind;
  /** Returns the rows that match `query`, under their headings. */
  buildGroups(guides: GuideOfKind<Kind>[], query: string, catalog: Catalog): GuideGroup<Row>[];
  renderRow(row: Row): ReactElement;
}

interface GuideResultsProps<Kind extends GuideKind, Row> extends GuideDefinition<Kind, Row> {
  query: string;
  onChangeQuery(query: string): void;
}

type ListItem<Row> = { title: string } | { row: Row; isLast: boolean };

function listItems<Row>(groups: GuideGroup<Row>[]): ListItem<Row>[] {
  return groups
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }): ListItem<Row>[] => [
      { title },
      ...rows.map((row, index) => ({ row, isLast: index === rows.length - 1 })),
    ]);
}

interface ResultRowProps<Row> {
  row: Row;
  isLast: boolean;
  renderRow(row: Row): ReactElement;
}

function ResultRow<Row>({ row, isLast, renderRow }: ResultRowProps<Row>) {
  return <GroupItem isLast={isLast}>{renderRow(row)}</GroupItem>;
}

const MemoizedResultRow = memo(ResultRow) as typeof ResultRow;

function Results<Kind extends GuideKind, Row>({
  kind,
  query,
  buildGroups,
  renderRow,
  onChangeQuery,
}: GuideResultsProps<Kind, Row>) {
  const { t } = useTranslation('guides');
  const catalog = useCatalog();
  const content = useGuidesOfKind(kind);
  const refreshControl = useRefreshControl(content.refresh);
  const lastUpdatedText = useLastUpdatedText(content);
  const listRef = useRef<FlatList<ListItem<Row>>>(null);
  const guides = content.value;
  // The typed `t` needs the union, not the type parameter.
  const textKey: GuideKind = kind;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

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
      <EmptyContent
        content={content}
        icon={GUIDE_STYLES[kind].icon}
        title={t(`${textKey}.empty`)}
        message={t('emptyMessage')}
      />
    );
  }
  const items = listItems(buildGroups(guides, query, catalog));
  if (items.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')}>
        <Button
          variant="secondary"
          label={t('noMatch.showAll')}
          onPress={() => onChangeQuery('')}
        />
      </EmptyState>
    );
  }

  function renderItem({ item, index }: { item: ListItem<Row>; index: number }) {
    return 'title' in item ? (
      <GroupHeader
        title={item.title}
        detail={index === 0 && !content.failure ? lastUpdatedText : undefined}
      />
    ) : (
      <MemoizedResultRow {...item} renderRow={renderRow} />
    );
  }

  // FlashList drops its layouts while it renders. A deferred render commits later, and a cell that
  // reports its layout in between throws.
  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      windowSize={WINDOW_SIZE}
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

/** The rows that match `query`, or the state without rows. Memoized, since `query` is deferred. */
export const GuideResults = memo(Results) as typeof Results;
