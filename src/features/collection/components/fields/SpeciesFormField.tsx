import { useTranslation } from 'react-i18next';
import { getSpeciesReference } from '../../../../../domain/src';
import { useCatalog } from '../../../../catalog';
import { CreatureTile } from '../../../../components/creature';
import { useFormat } from '../../../../i18n';
import { OptionField } from './OptionField';
import type { SpeciesFieldProps } from './SpeciesField';

/** Picks among the forms of a species, such as Alola or Galar. A single form renders nothing. */
export function SpeciesFormField({ value, onChange }: Omit<SpeciesFieldProps, 'error'>) {
  const { t } = useTranslation('collection');
  const { localize } = useFormat();
  const catalog = useCatalog();
  const forms = catalog.listForms(value.speciesId).filter(species => !species.mega);
  if (forms.length < 2) {
    return null;
  }
  return (
    <OptionField
      label={t('form.form')}
      placeholder={t('unknown')}
      options={forms.map(species => ({
        value: species.form,
        label: species.formName ? localize(species.formName) : t('form.defaultForm'),
        leading: <CreatureTile species={getSpeciesReference(species)} size={40} />,
      }))}
      value={value.form}
      onChange={form => onChange(forms.find(species => species.form === form)!)}
    />
  );
}
