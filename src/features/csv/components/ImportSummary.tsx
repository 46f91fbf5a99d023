import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  IconTile,
  ListRow,
  Notice,
  Row,
  RowGroup,
  ScreenScrollView,
  Section,
  StatTile,
  Text,
} from '../../../components/ui';
import { useFormat } from '../../../i18n';
import type { CsvFormatName, ImportPlan, SkippedRow, SkipReason } from '../utils';

const MAX_EXAMPLE_COUNT = 5;
const MAX_VALUE_LENGTH = 40;
const APP_NAMES: Record<CsvFormatName, string> = {
  poke_genie: 'Poke Genie',
  calcy_iv: 'Calcy IV',
  dexday: 'Dexday',
};

export function countChanges({ added, updated }: ImportPlan): number {
  return added.length + updated.length;
}

function groupByReason(rows: SkippedRow[]): [SkipReason['code'], SkippedRow[]][] {
  const codes = [...new Set(rows.map(({ code }) => code))];
  return codes.map(code => [code, rows.filter(row => row.code === code)]);
}

interface ProblemRowProps {
  title: string;
  rows: { line: number; column?: string; value?: string }[];
}

/** One reason, with its row count and its first few lines. */
function ProblemRow({ title, rows }: ProblemRowProps) {
  const { t } = useTranslation('csv');
  const { formatNumber } = useFormat();
  const examples = rows
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(({ line, column, value }) =>
      [t('summary.line', { line }), column, value && `“${value.slice(0, MAX_VALUE_LENGTH)}”`]
        .filter(Boolean)
        .join(' · '),
    );
  const remainingCount = rows.length - examples.length;
  const lines =
    remainingCount > 0 ? [...examples, t('summary.more', { remainingCount })] : examples;
  return (
    <ListRow
      title={title}
      titleAccessory={<Badge label={formatNumber(rows.length)} />}
      subtitle={lines.join('\n')}
    />
  );
}

export function ImportSummary({ fileName, plan }: { fileName: string; plan: ImportPlan }) {
  const { t } = useTranslation('csv');
  const { formatNumber } = useFormat();
  const { added, updated, unchangedCount, skipped, ignoredValues, mergedRowCount } = plan;
  const skippedGroups = useMemo(() => groupByReason(skipped), [skipped]);

  return (
    <ScreenScrollView>
      <Section>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} />}
          title={fileName}
          subtitle={t('summary.source', { app: APP_NAMES[plan.format] })}
        />
        <Row wrap align="stretch">
          <StatTile
            isHighlighted={added.length > 0}
            label={t('summary.added')}
            value={formatNumber(added.length)}
          />
          <StatTile
            isHighlighted={updated.length > 0}
            label={t('summary.updated')}
            value={formatNumber(updated.length)}
          />
          <StatTile label={t('summary.skipped')} value={formatNumber(skipped.length)} />
        </Row>
        {unchangedCount > 0 && (
          <Notice
            tone="success"
            icon={CircleCheck}
            message={t('summary.unchanged', { count: unchangedCount })}
          />
        )}
        {mergedRowCount > 0 && (
          <Notice icon={CircleCheck} message={t('summary.merged', { count: mergedRowCount })} />
        )}
        <Text variant="secondary" color="secondary">
          {t(countChanges(plan) > 0 ? 'summary.notSaved' : 'summary.noChanges')}
        </Text>
      </Section>
      {skipped.length > 0 && (
        <Section title={t('summary.skippedTitle')}>
          <RowGroup>
            {skippedGroups.map(([code, rows]) => (
              <ProblemRow key={code} title={t(`skipReasons.${code}`)} rows={rows} />
            ))}
          </RowGroup>
        </Section>
      )}
      {ignoredValues.length > 0 && (
        <Section title={t('summary.ignoredTitle')}>
          <ProblemRow title={t('summary.ignored')} rows={ignoredValues} />
        </Section>
      )}
    </ScreenScrollView>
  );
}
