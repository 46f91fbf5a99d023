import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BossDefinition,
  isMaxBattle,
  listBossMoves,
  WEATHER_BOOSTED_TYPES,
  WEATHERS,
} from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { TypeIcon } from '../../../components/creature';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  IconTile,
  OptionList,
  OptionSheet,
  Sheet,
  Text,
} from '../../../components/ui';
import { type CounterConditions, DEFAULT_CONDITIONS } from '../utils/counterConditions';
import { WEATHER_ICONS } from '../utils/weatherIcons';

const LEVELS = [20, 25, 30, 35, 40, 45, 50];
const MOVE_FIELDS = [
  { kind: 'fast', field: 'bossFast' },
  { kind: 'charged', field: 'bossCharged' },
] as const;

interface ConditionsBarProps {
  boss: BossDefinition;
  conditions: CounterConditions;
  onChange(changes: Partial<CounterConditions>): void;
}

function BossMoveOptions({ boss, conditions, onChange }: ConditionsBarProps) {
  const { t } = useTranslation('raids');
  const { getMoveName } = useGameNames();
  const moves = listBossMoves(useCatalog(), boss);
  return MOVE_FIELDS.map(({ kind, field }) => (
    <Column key={kind}>
      <Text variant="label" color="secondary" role="heading">
        {t(`detail.${kind}`)}
      </Text>
      <OptionList
        options={[
          { value: undefined, label: t('conditions.anyMove') },
          ...moves[kind].map(({ id, type }) => ({
            value: id,
            label: getMoveName(id),
            leading: <TypeIcon type={type} />,
          })),
        ]}
        selectedValues={[conditions[field]]}
        onSelect={moveId => onChange({ [field]: moveId })}
      />
    </Column>
  ));
}

export function ConditionsBar({ boss, conditions, onChange }: ConditionsBarProps) {
  const { t } = useTranslation(['raids', 'common']);
  const { getMoveName, getTypeName, getWeatherName } = useGameNames();
  const [openSheet, setOpenSheet] = useState<'level' | 'weather' | 'moves'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { level, weather, bossFast, bossCharged } = conditions;
  const moveNames = [bossFast, bossCharged].flatMap(moveId => (moveId ? getMoveName(moveId) : []));
  const weatherOptions = WEATHERS.map(value => ({
    value,
    label: getWeatherName(value),
    description: WEATHER_BOOSTED_TYPES[value].map(getTypeName).join(' · '),
    leading: <IconTile icon={WEATHER_ICONS[value]} />,
  }));

  return (
    <>
      <ChipRow>
        <Chip
          isMenu
          label={t('level', { level })}
          isSelected={level !== DEFAULT_CONDITIONS.level}
          onPress={() => setOpenSheet('level')}
        />
        {!isMaxBattle(boss.tier) && (
          <Chip
            isMenu
            label={weather ? getWeatherName(weather) : t('conditions.anyWeather')}
            isSelected={weather !== undefined}
            onPress={() => setOpenSheet('weather')}
          />
        )}
        <Chip
          isMenu
          label={moveNames.join(' · ') || t('conditions.anyMoves')}
          isSelected={moveNames.length > 0}
          onPress={() => setOpenSheet('moves')}
        />
      </ChipRow>
      <OptionSheet
        isOpen={openSheet === 'level'}
        title={t('conditions.level')}
        options={LEVELS.map(value => ({ value, label: t('level', { level: value }) }))}
        value={level}
        onChange={value => onChange({ level: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'weather'}
        title={t('conditions.weather')}
        options={[
          {
            value: undefined,
            label: t('conditions.anyWeather'),
            leading: <IconTile icon={CloudOff} />,
          },
          ...weatherOptions,
        ]}
        value={weather}
        onChange={value => onChange({ weather: value })}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'moves'}
        title={t('detail.moves')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <BossMoveOptions boss={boss} conditions={conditions} onChange={onChange} />
      </Sheet>
    </>
  );
}
