import { useRef } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import {
  Button,
  Column,
  FieldMessage,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '../../../components/ui';
import { UnsavedChangesPrompt } from '../../../components/UnsavedChangesPrompt';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { CreatureFormFields } from '../components/form/CreatureFormFields';
import { useCreatureForm } from '../hooks/useCreatureForm';
import { type CreatureFormValues, findChanges } from '../utils/formValues';

interface CreatureFormViewProps {
  title: string;
  initialValues: CreatureFormValues;
  isSaved: boolean;
}

export function CreatureFormView({ title, initialValues, isSaved }: CreatureFormViewProps) {
  const { t } = useTranslation(['collection', 'common']);
  const { submit } = useForm();
  const form = useCreatureForm(initialValues);
  const scrollRef = useRef<ScrollView>(null);
  const hasErrors = Object.values(form.errorTexts).some(Boolean);
  const hasChanges = Object.keys(findChanges(initialValues, form.values)).length > 0;

  const saving = useExclusiveAction(async () => {
    if (form.errorTexts.caughtDate || form.errorTexts.nickname) {
      scrollRef.current?.scrollToEnd();
    } else if (hasErrors) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
    await submit();
  });

  const actions = (
    <Column gap="s">
      <FieldMessage error={form.hasSubmitFailed && hasErrors ? t('form.invalid') : undefined} />
      <Button
        label={t('common:save')}
        isLoading={saving.isRunning || isSaved}
        onPress={() => saving.run()}
      />
    </Column>
  );

  return (
    <Screen header={<StackHeader title={title} />} actions={actions}>
      <ScreenScrollView ref={scrollRef}>
        <CreatureFormFields form={form} />
      </ScreenScrollView>
      <UnsavedChangesPrompt hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}
