import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Species, SpeciesReference } from '../../../../../domain/src';
import { useGameNames } from '../../../../catalog';
import { CreatureTile } from '../../../../components/creature';
import { SelectField } from '../../../../components/ui';
import { SpeciesPicker } from './SpeciesPicker';

export interface SpeciesFieldProps {
  /** `NO_SPECIES` until one is chosen. */
  value: SpeciesReference;
  error?: string;
  onChange(species: Species): void;
}

export function SpeciesField({ value, error, onChange }: SpeciesFieldProps) {
  const { t } = useTranslation('collection');
  const names = useGameNames();
  const [isOpen, setIsOpen] = useState(false);
  const hasSpecies = value.speciesId !== '';

  function selectSpecies(species: Species) {
    setIsOpen(false);
    onChange(species);
  }

  return (
    <>
      <SelectField
        label={t('form.species')}
        value={hasSpecies ? names.getSpeciesName(value) : null}
        placeholder={t('form.chooseSpecies')}
        error={error}
        icon={Search}
        leading={hasSpecies && <CreatureTile species={value} size={44} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SpeciesPicker onSelect={selectSpecies} onClose={() => setIsOpen(false)} />}
    </>
  );
}
