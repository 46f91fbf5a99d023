import { createItem, getStats, IVS } from '../../../domain/src/appraisal/__tests__/fixtures.ts';
import { scoreScreenshot, type ScreenshotLabel } from '../scoreScreenshots';

const LABEL: ScreenshotLabel = {
  file: 'snorlax.png',
  kind: 'appraisal',
  language: 'en',
  region: 'US',
  dex: 143,
  ...getStats({}),
  ...IVS,
  caughtDate: '2024-05-01',
};
const OUTCOME = { appraisal: createItem('scan').appraisal, failureCode: null };

it('counts a correct scan towards both rates', () => {
  expect(scoreScreenshot(LABEL, OUTCOME)).toEqual({
    wrongValues: [],
    hasReadIvs: true,
    hasReadAllFields: true,
  });
});

it('reports a value that differs from its label', () => {
  expect(scoreScreenshot({ ...LABEL, ivAtk: 11 }, OUTCOME).wrongValues).toEqual([
    'ivAtk is 12, expected 11',
  ]);
});

it('reports a value for a field that the screenshot does not show', () => {
  expect(scoreScreenshot({ ...LABEL, caughtDate: null }, OUTCOME).wrongValues).toHaveLength(1);
});

it('counts a rejected appraisal as unread', () => {
  expect(scoreScreenshot(LABEL, { appraisal: null, failureCode: 'not_appraisal' })).toEqual({
    wrongValues: [],
    hasReadIvs: false,
    hasReadAllFields: false,
  });
});
