import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Form, type FormRenderProps } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { AppraisalField, Creature } from '../../../../domain/src';
import {
  ActionButtons,
  Notice,
  ProgressBar,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
  Text,
} from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import {
  type CreatureFormValues,
  setFormValues,
  useFieldErrorTexts,
  useToday,
} from '../../collection';
import type { ImportBatchState } from '../hooks/useImportBatch';
import { useImportPlan } from '../hooks/useImportPlan';
import { updateDraft } from '../store/batchStore';
import type { ResolvedDraft } from '../utils/resolveDrafts';
import { createReviewValues, isAnswered, readAnswer, validateAnswer } from '../utils/reviewAnswers';
import { AnswerInput, FormulaCheck } from './AnswerInput';
import { DiscardButton } from './DiscardButton';
import { ReadValues } from './ReadValues';
import { ScreenshotCrop } from './ScreenshotCrop';

const STAT_QUESTIONS: AppraisalField[] = ['cp', 'hp', 'ivs'];
/** In a shorter window, at the normal text size, the read values would push the input out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 780;

interface ReviewStepProps {
  batch: ImportBatchState;
  creatures: Creature[];
  resolved: ResolvedDraft;
  field: AppraisalField;
}

function ReviewForm({
  batch,
  creatures,
  resolved,
  field,
  form,
  values,
  errors = {},
}: ReviewStepProps & FormRenderProps<CreatureFormValues>) {
  const { t } = useTranslation('import');
  const services = useServices();
  const { formatIsoDate } = useFormat();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height < MIN_FULL_LAYOUT_HEIGHT * fontScale;
  const errorTexts = useFieldErrorTexts(errors);
  const { draft, scan, appraisal } = resolved;
  const updatedDate = useImportPlan(batch, creatures).entries.find(entry => entry.draft === draft)
    ?.previous?.caughtDate;
  const reviewedDrafts = batch.resolvedDrafts.filter(({ needsReview }) => needsReview);
  const position = { number: reviewedDrafts.indexOf(resolved) + 1, total: reviewedDrafts.length };
  const completeCount = batch.resolvedDrafts.length - reviewedDrafts.length;
  const canSubmit = isAnswered(field, values) && Object.keys(errors).length === 0;

  const actions = (
    <ActionButtons
      secondary={{
        label: t(field === 'species' ? 'review.skip' : 'review.later'),
        onPress: () => updateDraft(services, draft.id, { isDeferred: true }),
      }}
      primary={{ label: t('review.next'), isDisabled: !canSubmit, onPress: form.submit }}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('review.title', position)} actions={<DiscardButton />} />}
      actions={actions}
    >
      <ProgressBar fraction={position.number / position.total} />
      <ScreenScrollView>
        <Section>
          {completeCount > 0 && !isShortWindow && (
            <Notice
              tone="success"
              icon={CircleCheck}
              message={t('review.complete', { completeCount, total: batch.drafts.length })}
            />
          )}
          <ReadValues
            isCompact={isShortWindow || (field !== 'cp' && field !== 'hp')}
            appraisal={appraisal}
            matchText={
              updatedDate ? t('summary.updates', { date: formatIsoDate(updatedDate) }) : undefined
            }
          />
        </Section>
        <Section title={t(`questions.${field}.title`)}>
          <Text variant="secondary" color="secondary">
            {t(`questions.${field}.hint`)}
          </Text>
          <ScreenshotCrop
            uri={draft.imageUri}
            imageSize={scan.imageSize}
            region={scan.fieldRegions[field]}
            label={t('review.crop')}
          />
          <AnswerInput
            field={field}
            appraisal={appraisal}
            values={values}
            errorTexts={errorTexts}
            onChange={changes => setFormValues(form, changes)}
          />
          {canSubmit && STAT_QUESTIONS.includes(field) && <FormulaCheck values={values} />}
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

/** Asks for one unread field. The answer can settle others, so the next question is chosen anew. */
export function ReviewStep(props: ReviewStepProps) {
  const { field } = props;
  const { draft, appraisal } = props.resolved;
  const services = useServices();
  const today = useToday();
  const [initialValues] = useState(() => createReviewValues(appraisal));

  return (
    <Form<CreatureFormValues>
      initialValues={initialValues}
      validate={values => validateAnswer(field, values, today)}
      onSubmit={values =>
        updateDraft(services, draft.id, {
          answers: { ...draft.answers, ...readAnswer(field, values) },
        })
      }
    >
      {formProps => <ReviewForm {...formProps} {...props} />}
    </Form>
  );
}
