import type { z } from 'zod';
import type { Catalog } from '../../../domain/src/index.ts';
import { speciesReferenceSchema } from '../content/content.schemas.ts';
import { ApiError } from '../http/api-error.ts';
import type { ContentRecord, FieldProblem } from './content-record.ts';
import type { ContentResource } from './content-resources.ts';

const MAX_REPORTED_PROBLEM_COUNT = 200;
/** PostgreSQL stores neither a NUL character nor half of a surrogate pair. */
const UNSTORABLE_CHARACTER = /\0|\p{Surrogate}/u;

/** Editors read these beside a field. Other issues keep the message of zod. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === null || issue.input === undefined || issue.input === '') {
    return 'Required.';
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'array'
      ? `Add at least ${issue.minimum}.`
      : issue.origin === 'string'
        ? 'Required.'
        : `The minimum is ${issue.minimum}.`;
  }
  if (issue.code === 'too_big') {
    return `The maximum is ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}.`;
  }
  if (issue.code === 'invalid_format' && issue.format === 'url') {
    return 'Enter a full address that starts with https://.';
  }
  if (issue.code === 'invalid_format' && issue.format === 'datetime') {
    return 'Enter a valid date and time.';
  }
  return undefined;
}

/** Checks the texts and species references at any depth of `value`. */
function checkValues(value: unknown, catalog: Catalog, path: string[]): FieldProblem[] {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    return [{ path: path.join('.'), message: 'The text contains an invalid character.' }];
  }
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const problems = Object.entries(value).flatMap(([key, child]) =>
    checkValues(child, catalog, [...path, key]),
  );
  const reference = 'speciesId' in value ? speciesReferenceSchema.parse(value) : undefined;
  if (reference && !catalog.findSpecies(reference)) {
    problems.push({
      path: [...path, 'speciesId'].join('.'),
      message: `The catalog has no form "${reference.speciesId}/${reference.form}".`,
    });
  }
  return problems;
}

/** Returns the record in its canonical form, or no record and the problems of its fields. */
export function parseRecord(
  resource: ContentResource,
  input: unknown,
): { record?: ContentRecord; problems: FieldProblem[] } {
  const { data, error } = resource.schema.safeParse(input, { error: describeIssue });
  const problems = error?.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
  return { record: data, problems: problems ?? [] };
}

export function checkRecord(
  resource: ContentResource,
  record: ContentRecord,
  catalog: Catalog,
  stored: ContentRecord | null,
): FieldProblem[] {
  return [
    ...checkValues(record, catalog, []),
    ...(resource.check?.(record, catalog, stored) ?? []),
  ];
}

export function createValidationError(problems: FieldProblem[]): ApiError {
  return new ApiError('invalid_request', `Invalid fields: ${problems.length}.`, {
    fields: problems.slice(0, MAX_REPORTED_PROBLEM_COUNT),
  });
}
