import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import {
  formatTrainerCode,
  normalizeTrainerText,
  type TrainerProfile,
} from '../../../../domain/src';
import {
  ActionButtons,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
} from '../../../components/ui';
import { UnsavedChangesPrompt } from '../../../components/UnsavedChangesPrompt';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../services';
import { useTrainerProfile } from '../hooks/useTrainerProfile';
import { getProfileStore } from '../utils/stores';
import { TrainerFields } from './TrainerFields';

interface TrainerFormProps {
  title: string;
  submitLabel: string;
  /** Sections below the fields. Children go above them. */
  footer?: ReactNode;
  /** Runs after the profile is saved. Resolving to false keeps the form open. */
  onSubmit?(profile: TrainerProfile): Promise<boolean>;
  onDone(): void;
}

/** A screen that edits the trainer profile and remembers it on the phone. */
export function TrainerForm({
  title,
  submitLabel,
  footer,
  onSubmit,
  onDone,
  children,
}: PropsWithChildren<TrainerFormProps>) {
  const { t } = useTranslation('rooms');
  const store = getProfileStore(useServices());
  const stored = useTrainerProfile();
  const [isDone, setIsDone] = useState(false);
  const submission = useExclusiveAction(async (values: TrainerProfile) => {
    const profile = {
      trainerName: normalizeTrainerText(values.trainerName),
      trainerCode: normalizeTrainerText(values.trainerCode),
    };
    store.setState({ profile, ownerId: null });
    setIsDone((await onSubmit?.(profile)) ?? true);
  });

  // Navigates after the render that turns the unsaved changes prompt off.
  const finishForm = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) {
      finishForm();
    }
  }, [isDone]);

  return (
    <Form<TrainerProfile>
      initialValues={
        stored ? { ...stored, trainerCode: formatTrainerCode(stored.trainerCode) } : {}
      }
      // Each field subscribes to its own value, so a keystroke does not render the screen.
      subscription={{ dirty: true }}
      onSubmit={values => void submission.run(values)}
      render={({ form, dirty }) => (
        <Screen
          header={<StackHeader title={title} />}
          actions={
            <ActionButtons
              primary={{
                label: submitLabel,
                isLoading: submission.isRunning,
                onPress: () => form.submit(),
              }}
            />
          }
        >
          <ScreenScrollView>
            {children}
            <Section title={t('profile.heading')}>
              <TrainerFields />
            </Section>
            {footer}
          </ScreenScrollView>
          <UnsavedChangesPrompt hasChanges={dirty === true && !isDone} />
        </Screen>
      )}
    />
  );
}
