import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import type { Species, SpeciesReference } from '../../../../../domain/src';
import { useGameNames } from '../../../../catalog';
import { CreatureTile } from '../../../../components/creature';
import { SelectField } from '../../../../components/ui';
import { useSpeciesPicker } from '../../hooks/useSpeciesPicker';

export interface SpeciesFieldProps {
  /** Its `speciesId` is empty until one is chosen. */
  value: SpeciesReference;
  error?: string;
  onChange(species: Species): void;
}

export function SpeciesField({ value, error, onChange }: SpeciesFieldProps) {
  const { t } = useTranslation('collection');
  const names = useGameNames();
  const openPicker = useSpeciesPicker(onChange);
  const hasSpecies = value.speciesId !== '';

  return (
    <SelectField
      label={t('form.species')}
      value={hasSpecies ? names.getSpeciesName(value) : null}
      placeholder={t('form.chooseSpecies')}
      error={error}
      icon={Search}
      leading={hasSpecies && <CreatureTile species={value} size={44} />}
      onPress={openPicker}
    />
  );
}
