import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import {
  BOOSTED_CATCH_LEVEL,
  type BossDefinition,
  CATCH_LEVEL,
  type CatchEncounter,
  getCatchEncounter,
  getSpeciesReference,
  listBoostingWeathers,
  listResistances,
  listWeaknesses,
  type Species,
  type TypeMultiplier,
} from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { TypeChip } from '../../../components/creature';
import { Row, Section, SectionHeader, StatTile } from '../../../components/ui';
import { useBossTexts } from '../hooks/useBossTexts';
import { WEATHER_ICONS } from '../utils/weatherIcons';

function CatchRanges({ encounter }: { encounter: CatchEncounter }) {
  const { t } = useTranslation('raids');
  const { getWeatherName } = useGameNames();
  const { formatCpRange } = useBossTexts();
  const { species, cpRange, boostedCpRange } = encounter;
  const weathers = listBoostingWeathers(species.types);
  return (
    <Row wrap align="stretch">
      <StatTile
        icon={Target}
        label={t('level', { level: CATCH_LEVEL })}
        value={formatCpRange(cpRange)}
        detail={t('detail.noBoost')}
      />
      {boostedCpRange && (
        <StatTile
          icon={weathers[0] && WEATHER_ICONS[weathers[0]]}
          label={t('level', { level: BOOSTED_CATCH_LEVEL })}
          value={formatCpRange(boostedCpRange)}
          detail={weathers.map(getWeatherName).join(' · ')}
        />
      )}
    </Row>
  );
}

function Multipliers({ title, entries }: { title: string; entries: TypeMultiplier[] }) {
  return (
    <>
      <SectionHeader title={title} />
      <Row wrap>
        {entries.map(entry => (
          <TypeChip key={entry.type} {...entry} />
        ))}
      </Row>
    </>
  );
}

/** The catch CP and the weaknesses. `species` is the form that the player battles. */
export function BossFacts({ boss, species }: { boss: BossDefinition; species: Species }) {
  const { t } = useTranslation('raids');
  const { getSpeciesName } = useGameNames();
  const encounter = getCatchEncounter(useCatalog(), boss);
  const caughtAs =
    encounter && encounter.species !== species
      ? t('detail.caughtAs', { name: getSpeciesName(getSpeciesReference(encounter.species)) })
      : undefined;
  return (
    <Section title={t('detail.catchCp')} detail={caughtAs}>
      {encounter && <CatchRanges encounter={encounter} />}
      <Multipliers title={t('detail.weakTo')} entries={listWeaknesses(species.types)} />
    </Section>
  );
}

export function BossResistances({ species }: { species: Species }) {
  const { t } = useTranslation('raids');
  return (
    <Section>
      <Multipliers title={t('detail.resists')} entries={listResistances(species.types)} />
    </Section>
  );
}
