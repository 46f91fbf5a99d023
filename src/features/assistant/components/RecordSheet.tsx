import { useTranslation } from 'react-i18next';
import {
  calculateCp,
  CREATURE_TYPES,
  type CreatureType,
  getSpeciesReference,
  MAX_POWER_UP_LEVEL,
  type Move,
  PERFECT_IVS,
  SECOND_MS,
  type Species,
} from '../../../../domain/src';
import type { AnswerSource } from '../../../api/schema.generated';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile, TypeChip, TypeIcon } from '../../../components/creature';
import { Column, Row, Sheet, StatTile, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { DefenseMatchups, LabeledGroup, OffenseMatchups } from './TypeMatchups';

const MOVE_POOLS = ['fastMoves', 'chargedMoves', 'eliteMoves'] as const;

function TypeChips({ types }: { types: CreatureType[] }) {
  return (
    <Row wrap>
      {types.map(type => (
        <TypeChip key={type} type={type} />
      ))}
    </Row>
  );
}

function SpeciesData({ species }: { species: Species }) {
  const { t } = useTranslation('assistant');
  const catalog = useCatalog();
  const { getMoveName } = useGameNames();
  const cp = useFormat().formatNumber(calculateCp(species, PERFECT_IVS, MAX_POWER_UP_LEVEL));
  return (
    <>
      <Row gap="m">
        <CreatureTile species={getSpeciesReference(species)} size={72} />
        <Column fill gap="s">
          <TypeChips types={species.types} />
          <Text variant="secondary" color="secondary">
            {t('record.maxCp', { cp, level: MAX_POWER_UP_LEVEL })}
          </Text>
        </Column>
      </Row>
      <Row wrap align="stretch">
        <StatTile label={t('record.attack')} value={String(species.baseAtk)} />
        <StatTile label={t('record.defense')} value={String(species.baseDef)} />
        <StatTile label={t('record.stamina')} value={String(species.baseSta)} />
      </Row>
      {MOVE_POOLS.filter(pool => species[pool].length > 0).map(pool => (
        <LabeledGroup key={pool} label={t(`record.${pool}`)}>
          {species[pool].map(moveId => (
            <Row key={moveId} gap="xs">
              <TypeIcon type={catalog.findMove(moveId)?.type ?? 'normal'} />
              <Text>{getMoveName(moveId)}</Text>
            </Row>
          ))}
        </LabeledGroup>
      ))}
      <DefenseMatchups types={species.types} />
    </>
  );
}

function MoveData({ move }: { move: Move }) {
  const { t } = useTranslation('assistant');
  const { formatNumber } = useFormat();
  return (
    <>
      <Row wrap>
        <TypeChip type={move.type} />
        <Text variant="secondary" color="secondary">
          {t(`record.${move.kind}`)}
        </Text>
      </Row>
      <Row wrap align="stretch">
        <StatTile label={t('record.power')} value={formatNumber(move.power)} />
        <StatTile
          label={t('record.energy')}
          value={`${move.kind === 'fast' ? '+' : '−'}${move.energy}`}
        />
        <StatTile label={t('record.seconds')} value={formatNumber(move.durationMs / SECOND_MS)} />
      </Row>
      <OffenseMatchups type={move.type} />
    </>
  );
}

function RecordData({ source: { kind, id } }: { source: AnswerSource }) {
  const { t } = useTranslation('assistant');
  const catalog = useCatalog();
  const idParts = id.split(':');
  if (kind === 'types') {
    const types = idParts.flatMap(part => CREATURE_TYPES.filter(type => type === part));
    return (
      <>
        <TypeChips types={types} />
        <DefenseMatchups types={types} />
        {types.length === 1 && <OffenseMatchups type={types[0]!} />}
      </>
    );
  }
  const [speciesId = '', form = ''] = idParts;
  const species = kind === 'species' && catalog.findSpecies({ speciesId, form });
  const move = kind === 'move' && catalog.findMove(id);
  if (species) {
    return <SpeciesData species={species} />;
  }
  return move ? <MoveData move={move} /> : <Text color="secondary">{t('record.missing')}</Text>;
}

interface RecordSheetProps {
  source: AnswerSource;
  isOpen: boolean;
  onClose(): void;
}

/** Shows a species, a move or a part of the type chart, from the catalog on the phone. */
export function RecordSheet({ source, isOpen, onClose }: RecordSheetProps) {
  return (
    <Sheet isOpen={isOpen} title={source.label} onClose={onClose}>
      <RecordData source={source} />
    </Sheet>
  );
}
