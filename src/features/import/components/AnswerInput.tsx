import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  type AppraisalField,
  type Appraisal,
  findLevels,
  getKnownIvs,
  getSpeciesReference,
  IV_FIELDS,
} from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Chip, Notice, OptionList, Row } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import {
  CaughtDateField,
  type CreatureFormValues,
  type FieldErrorTexts,
  IvField,
  NumberField,
  parseFormValues,
  SpeciesField,
} from '../../collection';

interface AnswerInputProps {
  field: AppraisalField;
  appraisal: Appraisal;
  values: CreatureFormValues;
  errorTexts: FieldErrorTexts;
  onChange(changes: Partial<CreatureFormValues>): void;
}

/** Says whether CP, HP and IVs fit each other, once all of them are known. */
export function FormulaCheck({ values }: { values: CreatureFormValues }) {
  const { t } = useTranslation('import');
  const forms = useCatalog().listForms(values.speciesId);
  const { cp, hp, ...otherValues } = parseFormValues(values);
  const ivs = getKnownIvs(otherValues);
  if (!ivs || cp === null || hp === null || forms.length === 0) {
    return null;
  }
  return forms.some(species => findLevels(species, ivs, { cp, hp }).length > 0) ? (
    <Notice tone="success" icon={Check} message={t('review.fits')} />
  ) : (
    <Notice tone="warning" icon={TriangleAlert} message={t('review.doesNotFit')} />
  );
}

export function AnswerInput({ field, appraisal, values, errorTexts, onChange }: AnswerInputProps) {
  const { getSpeciesName } = useGameNames();
  const { formatIsoDate } = useFormat();

  switch (field) {
    case 'species':
      return (
        <SpeciesField value={values} onChange={species => onChange(getSpeciesReference(species))} />
      );
    case 'form': {
      const options = appraisal.formCandidates.map(form => {
        const species = { speciesId: values.speciesId, form };
        return {
          value: form,
          label: getSpeciesName(species),
          leading: <CreatureTile species={species} size={44} />,
        };
      });
      return (
        <OptionList
          options={options}
          selectedValues={[values.form]}
          onSelect={form => onChange({ form })}
        />
      );
    }
    case 'cp':
    case 'hp':
      return (
        <NumberField
          field={field}
          value={values[field]}
          error={errorTexts[field]}
          onChange={text => onChange({ [field]: text })}
        />
      );
    case 'ivs':
      return IV_FIELDS.map(name => (
        <IvField
          key={name}
          field={name}
          value={values[name]}
          error={errorTexts[name]}
          onChange={text => onChange({ [name]: text })}
        />
      ));
    case 'caughtDate':
      return (
        <>
          {appraisal.dateCandidates.length > 0 && (
            <Row wrap>
              {appraisal.dateCandidates.map(caughtDate => (
                <Chip
                  key={caughtDate}
                  label={formatIsoDate(caughtDate)}
                  isSelected={values.caughtDate === caughtDate}
                  onPress={() => onChange({ caughtDate })}
                />
              ))}
            </Row>
          )}
          <CaughtDateField
            value={values.caughtDate}
            error={errorTexts.caughtDate}
            onChange={caughtDate => onChange({ caughtDate })}
          />
        </>
      );
  }
}
