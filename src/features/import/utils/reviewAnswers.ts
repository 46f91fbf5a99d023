import {
  type Appraisal,
  type AppraisalAnswers,
  type AppraisalField,
  type CreatureErrors,
  getKnownIvs,
  IV_FIELDS,
} from '../../../../domain/src';
import {
  convertToFormValues,
  type CreatureFormValues,
  parseFormValues,
  validateFormValues,
} from '../../collection';

/** The form inputs that answer each unread field. */
const INPUT_NAMES = {
  species: ['speciesId'],
  form: ['form'],
  cp: ['cp'],
  hp: ['hp'],
  ivs: IV_FIELDS,
  caughtDate: ['caughtDate'],
} as const satisfies Record<AppraisalField, readonly (keyof CreatureFormValues)[]>;

export function createReviewValues({
  speciesId,
  form,
  cp,
  hp,
  suggestedHp,
  ivs,
  caughtDate,
}: Appraisal): CreatureFormValues {
  return convertToFormValues({
    speciesId: speciesId ?? '',
    form: form ?? '',
    cp,
    hp: hp ?? suggestedHp,
    ...ivs,
    caughtDate,
  });
}

export function isAnswered(field: AppraisalField, values: CreatureFormValues): boolean {
  return INPUT_NAMES[field].every(name => values[name]);
}

export function validateAnswer(
  field: AppraisalField,
  values: CreatureFormValues,
  today: string,
): CreatureErrors {
  const errors = validateFormValues(values, today);
  return Object.fromEntries(
    INPUT_NAMES[field].flatMap(name => (errors[name] ? [[name, errors[name]]] : [])),
  );
}

/** Returns the answer to `field` from valid `formValues`. */
export function readAnswer(
  field: AppraisalField,
  formValues: CreatureFormValues,
): AppraisalAnswers {
  const values = parseFormValues(formValues);
  switch (field) {
    case 'species':
      return { speciesId: values.speciesId, form: values.form };
    case 'ivs':
      return { ivs: getKnownIvs(values)! };
    default:
      return { [field]: values[field] };
  }
}
