import { useEffect, useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import {
  createCreature,
  type Creature,
  type CreatureValues,
  fillDerivedStats,
} from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { Screen, showToast, StackHeader } from '../../../components/ui';
import { useIsStoreLoaded } from '../../../hooks/useIsStoreLoaded';
import { type ScreenProps, useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useCreature } from '../../../store/collection';
import { MissingCreatureScreen } from '../components/CollectionPlaceholder';
import { useCollectionEdits } from '../hooks/useCollectionEdits';
import { useCreatureUpdate } from '../hooks/useCreatureUpdate';
import type { FormSource } from '../hooks/useFormEditor';
import { useToday } from '../hooks/useToday';
import { findFormDraft, getFormDraftStore, removeFormDraft } from '../store/formDrafts';
import { applyEdits } from '../utils/formEdits';
import {
  convertToFormValues,
  type CreatureFormValues,
  findChanges,
  parseFormValues,
  validateFormValues,
} from '../utils/formValues';
import { CreatureFormView } from './CreatureFormScreen.view';

function CreatureEditor({ title, creature }: { title: string; creature: Creature | undefined }) {
  const { t } = useTranslation('collection');
  const navigation = useAppNavigation();
  const services = useServices();
  const { clock, randomIds } = services;
  const catalog = useCatalog();
  const today = useToday();
  const { saveCreatures } = useCollectionEdits();
  const saveChanges = useCreatureUpdate();
  const [source] = useState<FormSource>(() => ({
    creatureId: creature?.id,
    savedValues: convertToFormValues(creature),
    draft: findFormDraft(services, creature?.id),
  }));
  const { savedValues, draft } = source;
  const [initialValues] = useState(() =>
    draft ? applyEdits(catalog, savedValues, draft) : savedValues,
  );
  const [newCreatureId] = useState(() => randomIds.generateUuid());
  const [isSaved, setIsSaved] = useState(false);

  function storeValues(values: CreatureValues): Promise<boolean> {
    // Saving only what changed keeps the fields that a sync updated while the form was open.
    return creature
      ? saveChanges(creature, () => findChanges(parseFormValues(savedValues), values))
      : saveCreatures([createCreature(values, newCreatureId, clock.getNowMs())]);
  }

  async function submitValues(formValues: CreatureFormValues) {
    const values = parseFormValues(formValues);
    const species = catalog.findSpecies(values);
    if (await storeValues(species ? fillDerivedStats(species, values) : values)) {
      removeFormDraft(services, creature?.id);
      showToast({ message: t('form.saved'), tone: 'success' });
      setIsSaved(true);
    }
  }

  // Leaving waits for the render in which `isSaved` turns the unsaved-changes prompt off.
  useEffect(() => {
    if (isSaved && creature) {
      navigation.goBack();
    } else if (isSaved) {
      navigation.replace('CreatureDetail', { creatureId: newCreatureId });
    }
  }, [isSaved, creature, navigation, newCreatureId]);

  return (
    <Form<CreatureFormValues>
      initialValues={initialValues}
      validate={values => validateFormValues(values, today)}
      subscription={{}}
      onSubmit={submitValues}
    >
      {() => <CreatureFormView title={title} source={source} isSaved={isSaved} />}
    </Form>
  );
}

export function CreatureFormScreen({ route }: ScreenProps<'CreatureForm'>) {
  const { t } = useTranslation('collection');
  const creatureId = route.params?.creatureId;
  const areDraftsLoaded = useIsStoreLoaded(getFormDraftStore(useServices()));
  const storedCreature = useCreature(creatureId);
  // The form keeps the version that it opened with, so a deletion elsewhere loses no typed text.
  const [creature, setCreature] = useState(storedCreature);
  if (creature?.id !== creatureId && creature !== storedCreature) {
    setCreature(storedCreature);
  }
  if (creatureId !== undefined && !creature) {
    return <MissingCreatureScreen />;
  }

  const title = t(creature ? 'form.editTitle' : 'form.addTitle');
  return areDraftsLoaded ? (
    <CreatureEditor key={creature?.id} title={title} creature={creature} />
  ) : (
    <Screen isPlain header={<StackHeader title={title} />} />
  );
}
