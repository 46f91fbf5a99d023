import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useRef } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { type CreatureErrors, STAT_FIELDS } from '../../../../domain/src';
import {
  Button,
  Column,
  FieldMessage,
  Notice,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
} from '../../../components/ui';
import { UnsavedChangesPrompt } from '../../../components/UnsavedChangesPrompt';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { CreatureFormFields } from '../components/form/CreatureFormFields';
import { type FormEditor, type FormSource, useFormEditor } from '../hooks/useFormEditor';
import { useFormSelector } from '../hooks/useFormSelector';
import { findChanges } from '../utils/formValues';

interface SaveBarProps {
  isSaved: boolean;
  onInvalid(errors: CreatureErrors): void;
}

function SaveBar({ isSaved, onInvalid }: SaveBarProps) {
  const { t } = useTranslation(['collection', 'common']);
  const form = useForm();
  const isBlocked = useFormSelector(state => state.submitFailed && state.hasValidationErrors);

  const saving = useExclusiveAction(async () => {
    const { errors, hasValidationErrors } = form.getState();
    if (hasValidationErrors) {
      onInvalid(errors as CreatureErrors);
    }
    await form.submit();
  });

  return (
    <Column gap="s">
      <FieldMessage error={isBlocked ? t('form.invalid') : undefined} />
      <Button
        label={t('common:save')}
        isLoading={saving.isRunning || isSaved}
        onPress={() => saving.run()}
      />
    </Column>
  );
}

function DiscardPrompt({ editor, isSaved }: { editor: FormEditor; isSaved: boolean }) {
  const hasChanges = useFormSelector(
    ({ values }) => Object.keys(findChanges(editor.savedValues, values)).length > 0,
  );
  return (
    <UnsavedChangesPrompt hasChanges={hasChanges && !isSaved} onDiscard={editor.discardDraft} />
  );
}

interface CreatureFormViewProps {
  title: string;
  source: FormSource;
  isSaved: boolean;
}

export function CreatureFormView({ title, source, isSaved }: CreatureFormViewProps) {
  const { t } = useTranslation('collection');
  const editor = useFormEditor(source);
  const scrollRef = useRef<ScrollView>(null);
  const statsOffsetRef = useRef(0);

  function scrollToFirstError(errors: CreatureErrors) {
    if (errors.speciesId) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (STAT_FIELDS.some(field => errors[field])) {
      scrollRef.current?.scrollTo({ y: statsOffsetRef.current });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      header={<StackHeader title={title} />}
      actions={<SaveBar isSaved={isSaved} onInvalid={scrollToFirstError} />}
    >
      <ScreenScrollView ref={scrollRef}>
        {source.draft && (
          <Section>
            <Notice icon={RotateCcwClock} message={t('form.restored')} />
          </Section>
        )}
        <CreatureFormFields
          editor={editor}
          onStatsLayout={offset => (statsOffsetRef.current = offset)}
        />
      </ScreenScrollView>
      <DiscardPrompt editor={editor} isSaved={isSaved} />
    </Screen>
  );
}
