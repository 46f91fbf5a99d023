import type { AnswerRow, AnswerSource } from '../../../api/schema.generated';
import { CreatureTile, TYPE_ICONS } from '../../../components/creature';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { SOURCE_ICONS } from '../utils/sourceIcons';
import { ExpandableCard } from './ExpandableCard';

const COLLAPSED_COUNT = 4;
const TILE_SIZE = 46;

function RowTile({ row: { species, canBeShiny, type, source } }: { row: AnswerRow }) {
  const { types } = useTheme();
  return species ? (
    <CreatureTile species={species} canBeShiny={canBeShiny} size={TILE_SIZE} />
  ) : (
    <IconTile
      icon={type ? TYPE_ICONS[type] : SOURCE_ICONS[source.kind]}
      tone={type && types[type]}
      size={TILE_SIZE}
    />
  );
}

interface RowCardProps {
  rows: AnswerRow[];
  onOpenSource(source: AnswerSource): void;
}

export function RowCard({ rows, onOpenSource }: RowCardProps) {
  const renderRows = (visibleRows: AnswerRow[]) => (
    <RowGroup>
      {visibleRows.map((row, index) => (
        <ListRow
          key={index}
          leading={<RowTile row={row} />}
          title={row.title}
          subtitle={row.subtitle}
          onPress={() => onOpenSource(row.source)}
        />
      ))}
    </RowGroup>
  );
  return <ExpandableCard items={rows} collapsedCount={COLLAPSED_COUNT} renderItems={renderRows} />;
}
