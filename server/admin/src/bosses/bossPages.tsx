import { Button } from '@mui/material';
import { Plus } from 'lucide-react';
import { DataTable } from 'react-admin';
import type { Catalog } from '../../../../domain/src/index.ts';
import type { AdminBoss } from '../api/types.ts';
import { formatSpecies, useCatalog } from '../catalog/CatalogProvider.tsx';
import { Badge } from '../components/Badge.tsx';
import { formatScheduleTime } from '../components/formatTime.ts';
import { ItemLabel } from '../components/ItemLabel.tsx';
import { RecordCreate } from '../records/RecordCreate.tsx';
import { RecordEdit } from '../records/RecordEdit.tsx';
import { RecordLink } from '../records/RecordLink.tsx';
import { RecordList } from '../records/RecordList.tsx';
import type { RecordType } from '../records/recordType.ts';
import { useOpenDraft } from '../records/useOpenDraft.ts';
import { BossInputs } from './BossInputs.tsx';
import { TIER_LABELS } from './tierLabels.ts';
import { useRanking } from './useRanking.ts';

const Column = DataTable.Col<AdminBoss>;

function formatBoss(boss: AdminBoss, catalog: Catalog): string {
  return (boss.shadow ? 'Shadow ' : '') + formatSpecies(catalog, boss);
}

const BOSS_TYPE: RecordType<AdminBoss> = {
  noun: 'boss',
  blankRecord: {
    id: '',
    speciesId: '',
    form: 'normal',
    tier: '5',
    shadow: false,
    shiny: false,
    moves: [],
    activeFrom: '',
    activeTo: '',
    localTime: true,
    verifiedFingerprint: null,
    isPublished: false,
  },
  Inputs: BossInputs,
  getTitle: formatBoss,
  duplicateOverrides: { verifiedFingerprint: null },
};

function VerificationBadge({ boss }: { boss: AdminBoss }) {
  const { data: ranking } = useRanking(boss, Boolean(boss.verifiedFingerprint));
  if (!boss.verifiedFingerprint) {
    return <Badge label="Not reviewed" />;
  }
  if (!ranking) {
    return null;
  }
  return ranking.fingerprint === boss.verifiedFingerprint ? (
    <Badge tone="success" label="Verified" />
  ) : (
    <Badge tone="warning" label="Review again" />
  );
}

function BossList() {
  const catalog = useCatalog();
  const openDraft = useOpenDraft();
  const renderName = (boss: AdminBoss) => (
    <RecordLink>
      <ItemLabel
        title={formatBoss(boss, catalog)}
        caption={TIER_LABELS[boss.tier]}
        species={boss}
      />
    </RecordLink>
  );

  return (
    <RecordList
      title="Raid bosses"
      subtitle="Counters are computed from the catalog."
      sortField="activeFrom"
      actions={
        <Button variant="contained" startIcon={<Plus />} onClick={() => openDraft()}>
          New boss
        </Button>
      }
    >
      <Column source="speciesId" label="Boss" render={renderName} />
      <Column
        source="activeFrom"
        label="Start"
        render={boss => formatScheduleTime(boss.activeFrom, boss.localTime)}
      />
      <Column
        source="activeTo"
        label="End"
        render={boss => formatScheduleTime(boss.activeTo, boss.localTime)}
      />
      <Column label="Counters" render={boss => <VerificationBadge boss={boss} />} />
    </RecordList>
  );
}

export const bossPages = {
  list: BossList,
  create: <RecordCreate type={BOSS_TYPE} />,
  edit: <RecordEdit type={BOSS_TYPE} />,
};
