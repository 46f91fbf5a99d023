import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CREATURE_LIMITS, type Species } from '../../../../../domain/src';
import { useCatalog } from '../../../../catalog';
import { Section, TextField } from '../../../../components/ui';
import type { FormEditor } from '../../hooks/useFormEditor';
import { useFormErrorText, useFormSelector, useFormValue } from '../../hooks/useFormSelector';
import { changeSpecies } from '../../utils/changeSpecies';
import type { CreatureFormValues } from '../../utils/formValues';
import {
  CaughtDateField,
  MoveFields,
  SpeciesField,
  SpeciesFormField,
  StatusField,
} from '../fields';
import { StatsSection } from './StatsSection';

function useSpeciesReference() {
  return { speciesId: useFormValue('speciesId'), form: useFormValue('form') };
}

function SpeciesInputs({ editor }: { editor: FormEditor }) {
  const catalog = useCatalog();
  const form = useForm<CreatureFormValues>();
  const reference = useSpeciesReference();
  const errorText = useFormErrorText('speciesId');
  const hasSubmitFailed = useFormSelector(({ submitFailed }) => submitFailed);
  const selectSpecies = (species: Species) =>
    editor.changeValues(changeSpecies(catalog, form.getState().values, species));

  return (
    <>
      <SpeciesField
        value={reference}
        error={hasSubmitFailed ? errorText : undefined}
        onChange={selectSpecies}
      />
      <SpeciesFormField value={reference} onChange={selectSpecies} />
    </>
  );
}

function StatusAndMoveSections({ editor }: { editor: FormEditor }) {
  const { t } = useTranslation('collection');
  const values = {
    ...useSpeciesReference(),
    status: useFormValue('status'),
    fast: useFormValue('fast'),
    charged: useFormValue('charged'),
  };
  return (
    <>
      <Section title={t('form.status')}>
        <StatusField values={values} onChange={editor.changeValues} />
      </Section>
      {values.speciesId !== '' && (
        <Section title={t('moves.title')}>
          <MoveFields values={values} onChange={editor.changeValues} />
        </Section>
      )}
    </>
  );
}

function CaughtDateInput({ editor }: { editor: FormEditor }) {
  return (
    <CaughtDateField
      value={useFormValue('caughtDate')}
      error={useFormErrorText('caughtDate')}
      onChange={caughtDate => editor.changeValues({ caughtDate })}
    />
  );
}

function NicknameInput({ editor }: { editor: FormEditor }) {
  const { t } = useTranslation('collection');
  return (
    <TextField
      label={t('form.nickname')}
      placeholder={t('form.optional')}
      value={useFormValue('nickname')}
      error={useFormErrorText('nickname')}
      maxLength={CREATURE_LIMITS.maxNicknameLength}
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={nickname => editor.changeValues({ nickname })}
    />
  );
}

interface CreatureFormFieldsProps {
  editor: FormEditor;
  /** Receives the scroll offset at which the stats start. */
  onStatsLayout(offset: number): void;
}

/** Each input subscribes to its own values, so a keystroke renders only what it changes. */
export function CreatureFormFields({ editor, onStatsLayout }: CreatureFormFieldsProps) {
  const { t } = useTranslation('collection');
  return (
    <>
      <Section>
        <SpeciesInputs editor={editor} />
      </Section>
      <View onLayout={({ nativeEvent }) => onStatsLayout(nativeEvent.layout.y)}>
        <StatsSection editor={editor} />
      </View>
      <StatusAndMoveSections editor={editor} />
      <Section title={t('form.details')}>
        <CaughtDateInput editor={editor} />
        <NicknameInput editor={editor} />
      </Section>
    </>
  );
}
