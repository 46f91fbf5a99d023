import type { FormState } from 'final-form';
import { useCallback, useSyncExternalStore } from 'react';
import { useForm } from 'react-final-form';
import type { CreatureErrors } from '../../../../domain/src';
import type { CreatureFormValues } from '../utils/formValues';
import { useFieldErrorTexts } from './useFieldErrorTexts';

type FieldName = keyof CreatureFormValues;

const SUBSCRIPTION = { values: true, errors: true, submitFailed: true };

/**
 * Renders only when the result of `select` changes, so that must be a primitive or a stable
 * reference. `useField` resets its value when it mounts, which would undo an earlier change.
 */
export function useFormSelector<Value>(
  select: (state: FormState<CreatureFormValues>) => Value,
): Value {
  const form = useForm<CreatureFormValues>();
  const subscribe = useCallback(
    (onChange: () => void) => form.subscribe(onChange, SUBSCRIPTION),
    [form],
  );
  return useSyncExternalStore(subscribe, () => select(form.getState()));
}

export function useFormValue<Name extends FieldName>(name: Name): CreatureFormValues[Name] {
  return useFormSelector(({ values }) => values[name]);
}

export function useFormErrorText(name: FieldName): string | undefined {
  const code = useFormSelector(({ errors }) => (errors as CreatureErrors)[name]);
  return useFieldErrorTexts({ [name]: code })[name];
}
