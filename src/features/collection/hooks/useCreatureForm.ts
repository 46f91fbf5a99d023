import { useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useCatalog } from '../../../catalog';
import { DERIVABLE_FIELDS, type DerivableField, deriveStatTexts } from '../utils/deriveStats';
import type { CreatureFormValues } from '../utils/formValues';
import { useFieldErrorTexts } from './useFieldErrorTexts';

export type CreatureFormState = ReturnType<typeof useCreatureForm>;

/** Reads the enclosing `Form`, and fills in the stats that follow from each change. */
export function useCreatureForm(initialValues: CreatureFormValues) {
  const catalog = useCatalog();
  const form = useForm<CreatureFormValues>();
  const { values = initialValues, errors = {}, submitFailed } = useFormState<CreatureFormValues>();
  const errorTexts = useFieldErrorTexts(errors);
  const [enteredFields, setEnteredFields] = useState<DerivableField[]>([]);

  function changeValues(changes: Partial<CreatureFormValues>) {
    const nextValues = { ...form.getState().values, ...changes } as CreatureFormValues;
    const nextEnteredFields = DERIVABLE_FIELDS.filter(
      field => enteredFields.includes(field) || field in changes,
    );
    const derivedTexts = deriveStatTexts(catalog.findSpecies(nextValues), {
      values: nextValues,
      initialValues,
      enteredFields: nextEnteredFields,
    });
    setEnteredFields(nextEnteredFields);
    form.batch(() => {
      for (const [name, value] of Object.entries({ ...changes, ...derivedTexts })) {
        form.change(name as keyof CreatureFormValues, value);
      }
    });
  }

  return {
    values,
    errorTexts,
    hasSubmitFailed: submitFailed === true,
    changeValues,
    isDerived: (field: DerivableField) =>
      !enteredFields.includes(field) && values[field] !== initialValues[field],
  };
}
