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
import { showToast } from '../../../components/ui';
import { type ScreenProps, useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useCreature } from '../../../store/collection';
import { MissingCreatureScreen } from '../components/CollectionPlaceholder';
import { useCollectionEdits } from '../hooks/useCollectionEdits';
import { useCreatureUpdate } from '../hooks/useCreatureUpdate';
import { useToday } from '../hooks/useToday';
import {
  convertToFormValues,
  type CreatureFormValues,
  findChanges,
  parseFormValues,
  validateFormValues,
} from '../utils/formValues';
import { CreatureFormView } from './CreatureFormScreen.view';

function CreatureEditor({ creature }: { creature: Creature | undefined }) {
  const { t } = useTranslation('collection');
  const navigation = useAppNavigation();
  const { clock, randomIds } = useServices();
  const catalog = useCatalog();
  const today = useToday();
  const { saveCreatures } = useCollectionEdits();
  const saveChanges = useCreatureUpdate();
  const [initialValues] = useState(() => convertToFormValues(creature));
  const [newCreatureId] = useState(() => randomIds.generateUuid());
  const [isSaved, setIsSaved] = useState(false);

  function storeValues(values: CreatureValues): Promise<boolean> {
    // Saving only what changed keeps the fields that a sync updated while the form was open.
    return creature
      ? saveChanges(creature, () => findChanges(parseFormValues(initialValues), values))
      : saveCreatures([createCreature(values, newCreatureId, clock.getNowMs())]);
  }

  async function submitValues(formValues: CreatureFormValues) {
    const values = parseFormValues(formValues);
    const species = catalog.findSpecies(values);
    if (await storeValues(species ? fillDerivedStats(species, values) : values)) {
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
      {() => (
        <CreatureFormView
          title={t(creature ? 'form.editTitle' : 'form.addTitle')}
          initialValues={initialValues}
          isSaved={isSaved}
        />
      )}
    </Form>
  );
}

export function CreatureFormScreen({ route }: ScreenProps<'CreatureForm'>) {
  const creatureId = route.params?.creatureId;
  const storedCreature = useCreature(creatureId);
  // The form keeps the version that it opened with, so a deletion elsewhere loses no typed text.
  const [creature, setCreature] = useState(storedCreature);
  if (creature?.id !== creatureId && creature !== storedCreature) {
    setCreature(storedCreature);
  }
  return creatureId !== undefined && !creature ? (
    <MissingCreatureScreen />
  ) : (
    <CreatureEditor key={creature?.id} creature={creature} />
  );
}
