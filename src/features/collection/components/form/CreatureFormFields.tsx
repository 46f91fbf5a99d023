import { useTranslation } from 'react-i18next';
import { CREATURE_LIMITS, type Species } from '../../../../../domain/src';
import { useCatalog } from '../../../../catalog';
import { Section, TextField } from '../../../../components/ui';
import type { CreatureFormState } from '../../hooks/useCreatureForm';
import { changeSpecies } from '../../utils/changeSpecies';
import {
  CaughtDateField,
  MoveFields,
  SpeciesField,
  SpeciesFormField,
  StatusField,
} from '../fields';
import { StatsSection } from './StatsSection';

export function CreatureFormFields({ form }: { form: CreatureFormState }) {
  const { t } = useTranslation('collection');
  const catalog = useCatalog();
  const { values, errorTexts, hasSubmitFailed, changeValues } = form;
  const selectSpecies = (species: Species) => changeValues(changeSpecies(catalog, values, species));

  return (
    <>
      <Section>
        <SpeciesField
          value={values}
          error={hasSubmitFailed ? errorTexts.speciesId : undefined}
          onChange={selectSpecies}
        />
        <SpeciesFormField value={values} onChange={selectSpecies} />
      </Section>
      <StatsSection form={form} />
      <Section title={t('form.status')}>
        <StatusField values={values} onChange={changeValues} />
      </Section>
      {values.speciesId !== '' && (
        <Section title={t('moves.title')}>
          <MoveFields values={values} onChange={changeValues} />
        </Section>
      )}
      <Section title={t('form.details')}>
        <CaughtDateField
          value={values.caughtDate}
          error={errorTexts.caughtDate}
          onChange={caughtDate => changeValues({ caughtDate })}
        />
        <TextField
          label={t('form.nickname')}
          placeholder={t('form.optional')}
          value={values.nickname}
          error={errorTexts.nickname}
          maxLength={CREATURE_LIMITS.maxNicknameLength}
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={nickname => changeValues({ nickname })}
        />
      </Section>
    </>
  );
}
