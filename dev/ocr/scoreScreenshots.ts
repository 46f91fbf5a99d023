import { z } from 'zod';
import { LANGUAGES } from '../../domain/src/index.ts';
import { flattenAppraisal, type FileOutcome } from './scanFiles';

const optionalNumber = z.number().nullish();

/** A null or absent value means that the screenshot does not show it. */
const labelSchema = z.object({
  file: z.string(),
  kind: z.string(),
  language: z.string(),
  region: z.string(),
  dex: optionalNumber,
  cp: optionalNumber,
  /** The CP of a screenshot in which it is covered. */
  cpByFormula: optionalNumber,
  hp: optionalNumber,
  level: optionalNumber,
  ivAtk: optionalNumber,
  ivDef: optionalNumber,
  ivSta: optionalNumber,
  caughtDate: z.string().nullish(),
  status: z.array(z.string()).nullish(),
  megaKind: z.string().nullish(),
});
export const labelFileSchema = z.object({ images: z.array(labelSchema).min(1) });
export type ScreenshotLabel = z.infer<typeof labelSchema>;

export interface ScreenshotScore {
  /** One description for each value that differs from its label. */
  wrongValues: string[];
  /** Null when the screenshot does not count towards the rate. */
  hasReadIvs: boolean | null;
  hasReadAllFields: boolean | null;
}

const REQUIRED_FIELDS = ['dex', 'cp', 'hp', 'ivAtk', 'caughtDate'] as const;

function listWrongValues(label: ScreenshotLabel, { appraisal }: FileOutcome): string[] {
  if (!appraisal) {
    return [];
  }
  if (label.kind !== 'appraisal') {
    return ['accepted as an appraisal'];
  }
  const expected: Record<string, unknown> = {
    ...label,
    cp: label.cp ?? label.cpByFormula,
    isLucky: label.status?.includes('lucky') ?? false,
  };
  const { isLucky, megaKind } = appraisal;
  return Object.entries({ ...flattenAppraisal(appraisal), isLucky, megaKind })
    .filter(([field, value]) => value !== null && value !== expected[field])
    .map(([field, value]) => `${field} is ${value}, expected ${expected[field] ?? 'unread'}`);
}

export function scoreScreenshot(label: ScreenshotLabel, outcome: FileOutcome): ScreenshotScore {
  const values = flattenAppraisal(outcome.appraisal);
  const isShown = (field: (typeof REQUIRED_FIELDS)[number]) =>
    label.kind === 'appraisal' && (label[field] ?? null) !== null;
  const isSupported = LANGUAGES.some(language => language === label.language);
  return {
    wrongValues: listWrongValues(label, outcome),
    hasReadIvs: isShown('ivAtk') ? values.ivAtk !== null : null,
    hasReadAllFields:
      isSupported && REQUIRED_FIELDS.every(isShown)
        ? REQUIRED_FIELDS.every(field => values[field] !== null)
        : null,
  };
}
