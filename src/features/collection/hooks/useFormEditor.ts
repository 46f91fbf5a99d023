import { useState } from 'react';
import { useForm } from 'react-final-form';
import { createStore } from 'zustand';
import { useCatalog } from '../../../catalog';
import { useServices } from '../../../services';
import { removeFormDraft, saveFormDraft } from '../store/formDrafts';
import { applyEdits, type FormEdits } from '../utils/formEdits';
import { type CreatureFormValues, findChanges, setFormValues } from '../utils/formValues';

/** What a form opens with. */
export interface FormSource {
  /** Undefined for a new creature. */
  creatureId: string | undefined;
  savedValues: CreatureFormValues;
  /** The edits that were unsaved when the process ended. */
  draft: FormEdits | undefined;
}

export type FormEditor = ReturnType<typeof useFormEditor>;

/** Changes the enclosing `Form` and its stored draft. It subscribes to neither. */
export function useFormEditor({ creatureId, savedValues, draft = {} }: FormSource) {
  const services = useServices();
  const catalog = useCatalog();
  const form = useForm<CreatureFormValues>();
  const [editsStore] = useState(() => createStore<FormEdits>(() => draft));

  function changeValues(changes: FormEdits) {
    editsStore.setState(changes);
    const edits = editsStore.getState();
    setFormValues(form, applyEdits(catalog, savedValues, edits));
    saveFormDraft(services, creatureId, findChanges(savedValues, edits));
  }

  return {
    savedValues,
    editsStore,
    changeValues,
    discardDraft: () => removeFormDraft(services, creatureId),
  };
}
