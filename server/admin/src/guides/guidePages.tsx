import { Button, Menu, MenuItem } from '@mui/material';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { DataTable } from 'react-admin';
import { type Guide, GUIDE_KINDS, listGuideEncounters } from '../../../../domain/src/index.ts';
import type { AdminGuide } from '../api/types.ts';
import { formatSpecies, useCatalog } from '../catalog/CatalogProvider.tsx';
import { formatScheduleTime } from '../components/formatTime.ts';
import { ItemLabel } from '../components/ItemLabel.tsx';
import { FilterToggle } from '../records/ListFilters.tsx';
import { RecordCreate } from '../records/RecordCreate.tsx';
import { RecordEdit } from '../records/RecordEdit.tsx';
import { RecordLink } from '../records/RecordLink.tsx';
import { RecordList } from '../records/RecordList.tsx';
import type { RecordType } from '../records/recordType.ts';
import { useOpenDraft } from '../records/useOpenDraft.ts';
import { GuideInputs } from './GuideInputs.tsx';
import { BLANK_GUIDES, formatGuide, GUIDE_KIND_LABELS } from './guideKinds.ts';

const Column = DataTable.Col<AdminGuide>;
const MAX_NAMED_COUNT = 3;

const KIND_OPTIONS = [
  [undefined, 'Any kind'],
  ['egg', 'Eggs'],
  ['research', 'Research'],
  ['rocket', 'Villains'],
  ['promo', 'Codes'],
] as const;

const GUIDE_TYPE: RecordType<AdminGuide> = {
  noun: 'guide',
  blankRecord: BLANK_GUIDES.egg,
  Inputs: GuideInputs,
  getTitle: formatGuide,
};

function NewGuideButton() {
  const openDraft = useOpenDraft();
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  return (
    <>
      <Button
        variant="contained"
        startIcon={<Plus />}
        onClick={event => setAnchor(event.currentTarget)}
      >
        New guide
      </Button>
      <Menu open={anchor !== null} anchorEl={anchor} onClose={() => setAnchor(null)}>
        {GUIDE_KINDS.map(kind => (
          <MenuItem key={kind} onClick={() => openDraft(BLANK_GUIDES[kind])}>
            {GUIDE_KIND_LABELS[kind].label}
          </MenuItem>
        ))}
      </Menu>
    </>
  );
}

function renderName(guide: AdminGuide) {
  const { label, icon } = GUIDE_KIND_LABELS[guide.kind];
  return (
    <RecordLink>
      <ItemLabel title={formatGuide(guide)} caption={label} icon={icon} />
    </RecordLink>
  );
}

function GuideList() {
  const catalog = useCatalog();

  function formatCreatures(guide: AdminGuide): string {
    const names = listGuideEncounters(guide as Guide).map(entry => formatSpecies(catalog, entry));
    const otherCount = names.length - MAX_NAMED_COUNT;
    return names.slice(0, MAX_NAMED_COUNT).join(', ') + (otherCount > 0 ? ` +${otherCount}` : '');
  }

  return (
    <RecordList
      title="Guides"
      subtitle="Egg pools, Field Research, villain lineups and promo codes."
      sortField="kind"
      actions={<NewGuideButton />}
      filters={<FilterToggle name="kind" options={KIND_OPTIONS} />}
    >
      <Column source="kind" label="Guide" render={renderName} />
      <Column label="Creatures" render={formatCreatures} />
      <Column
        source="validTo"
        label="Valid until"
        render={({ validTo }) => (validTo ? formatScheduleTime(validTo, false) : 'No end')}
      />
    </RecordList>
  );
}

export const guidePages = {
  list: GuideList,
  create: <RecordCreate type={GUIDE_TYPE} />,
  edit: <RecordEdit type={GUIDE_TYPE} />,
};
