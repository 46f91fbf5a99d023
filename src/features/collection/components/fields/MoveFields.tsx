import { useTranslation } from 'react-i18next';
import { type CreatureValues, listMoveOptions, type MoveOption } from '../../../../../domain/src';
import { useCatalog, useGameNames } from '../../../../catalog';
import { TypeIcon } from '../../../../components/creature';
import type { Option } from '../../../../components/ui';
import { OptionField } from './OptionField';

type MoveValues = Pick<CreatureValues, 'fast' | 'charged'>;

interface MoveFieldsProps {
  values: MoveValues & Pick<CreatureValues, 'speciesId' | 'form' | 'status'>;
  onChange(changes: Partial<MoveValues>): void;
}

/** Pickers for the fast move and both charged moves, from those that the species can know. */
export function MoveFields({ values, onChange }: MoveFieldsProps) {
  const { t } = useTranslation('collection');
  const catalog = useCatalog();
  const { getMoveName } = useGameNames();
  const species = catalog.findSpecies(values);
  const moves = species
    ? listMoveOptions(catalog, species, values.status)
    : { fast: [], charged: [] };
  const [firstMoveId = null, secondMoveId = null] = values.charged;

  function createOption({ move, source }: MoveOption): Option<string> {
    const name = getMoveName(move.id);
    return {
      value: move.id,
      label: source === 'elite' ? `${name} · ${t('moves.elite')}` : name,
      description: t('moves.power', { power: move.power }),
      leading: <TypeIcon type={move.type} />,
    };
  }

  function getPickerProps(moveOptions: MoveOption[], value: string | null, placeholder: string) {
    const options: Option<string | null>[] = moveOptions.map(createOption);
    // A saved move stays selectable when the catalog does not list it for the species.
    if (value !== null && !options.some(option => option.value === value)) {
      options.push({ value, label: getMoveName(value) });
    }
    return { value, placeholder, options: [...options, { value: null, label: placeholder }] };
  }

  const listChargedExcept = (moveId: string | null) =>
    moves.charged.filter(({ move }) => move.id !== moveId);
  const changeCharged = (moveIds: (string | null)[]) =>
    onChange({ charged: moveIds.filter(moveId => moveId !== null) });

  return (
    <>
      <OptionField
        label={t('moves.fast')}
        {...getPickerProps(moves.fast, values.fast, t('unknown'))}
        onChange={fast => onChange({ fast })}
      />
      <OptionField
        label={t('moves.charged')}
        {...getPickerProps(listChargedExcept(secondMoveId), firstMoveId, t('unknown'))}
        onChange={moveId => changeCharged([moveId, secondMoveId])}
      />
      {firstMoveId !== null && (
        <OptionField
          label={t('moves.secondCharged')}
          {...getPickerProps(listChargedExcept(firstMoveId), secondMoveId, t('moves.none'))}
          onChange={moveId => changeCharged([firstMoveId, moveId])}
        />
      )}
    </>
  );
}
