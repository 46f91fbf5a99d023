import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type RefObject, useRef } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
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
  scrollRef: RefObject<ScrollView | null>;
  isSaved: boolean;
}

function SaveBar({ scrollRef, isSaved }: SaveBarProps) {
  const { t } = useTranslation(['collection', 'common']);
  const form = useForm();
  const isBlocked = useFormSelector(state => state.submitFailed && state.hasValidationErrors);

  const saving = useExclusiveAction(async () => {
    const { errors, hasValidationErrors } = form.getState();
    if (errors?.caughtDate || errors?.nickname) {
      scrollRef.current?.scrollToEnd();
    } else if (hasValidationErrors) {
      scrollRef.current?.scrollTo({ y: 0 });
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

  return (
    <Screen
      header={<StackHeader title={title} />}
      actions={<SaveBar scrollRef={scrollRef} isSaved={isSaved} />}
    >
      <ScreenScrollView ref={scrollRef}>
        {source.draft && (
          <Section>
            <Notice icon={RotateCcwClock} message={t('form.restored')} />
          </Section>
        )}
        <CreatureFormFields editor={editor} />
      </ScreenScrollView>
      <DiscardPrompt editor={editor} isSaved={isSaved} />
    </Screen>
  );
}
