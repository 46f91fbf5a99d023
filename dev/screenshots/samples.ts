import type { Ivs, Language } from '../../domain/src/index.ts';

export interface SampleAppraisal {
  file: string;
  language: Language;
  /** A device region that gives the printed date order. */
  region: string;
  speciesId: string;
  form: string;
  /** The displayed level, with any Best Buddy boost. */
  level: number;
  ivs: Ivs;
  caughtDate: string;
  nickname?: string;
  isLucky?: boolean;
  isHpHidden?: boolean;
}

export const NOT_APPRAISAL_FILE = 'not-appraisal.png';

const IN_ENGLISH = { language: 'en', region: 'US', form: 'normal' } as const;

export const SAMPLE_APPRAISALS: SampleAppraisal[] = [
  {
    ...IN_ENGLISH,
    file: 'english.png',
    speciesId: 'machamp',
    level: 30,
    ivs: { ivAtk: 15, ivDef: 14, ivSta: 13 },
    caughtDate: '2025-03-18',
    nickname: 'Champ',
    isLucky: true,
  },
  {
    ...IN_ENGLISH,
    file: 'caught-2024-05-01.png',
    speciesId: 'snorlax',
    level: 25,
    ivs: { ivAtk: 12, ivDef: 10, ivSta: 14 },
    caughtDate: '2024-05-01',
  },
  {
    ...IN_ENGLISH,
    file: 'hidden-hp.png',
    speciesId: 'lapras',
    level: 20,
    ivs: { ivAtk: 4, ivDef: 15, ivSta: 11 },
    caughtDate: '2025-07-23',
    isHpHidden: true,
  },
  {
    ...IN_ENGLISH,
    file: 'mega.png',
    speciesId: 'charizard',
    form: 'mega_x',
    level: 40,
    ivs: { ivAtk: 15, ivDef: 15, ivSta: 14 },
    caughtDate: '2023-09-16',
  },
  {
    ...IN_ENGLISH,
    file: 'best-buddy.png',
    speciesId: 'togekiss',
    level: 51,
    ivs: { ivAtk: 15, ivDef: 15, ivSta: 15 },
    caughtDate: '2022-04-17',
  },
  {
    ...IN_ENGLISH,
    file: 'several-forms.png',
    speciesId: 'stunfisk',
    form: 'galar',
    level: 27,
    ivs: { ivAtk: 0, ivDef: 12, ivSta: 15 },
    caughtDate: '2025-10-25',
  },
  {
    file: 'spanish.png',
    language: 'es',
    region: 'ES',
    speciesId: 'azumarill',
    form: 'normal',
    level: 33.5,
    ivs: { ivAtk: 8, ivDef: 15, ivSta: 15 },
    caughtDate: '2025-08-24',
    isLucky: true,
  },
  {
    file: 'portuguese.png',
    language: 'pt-BR',
    region: 'BR',
    speciesId: 'mamoswine',
    form: 'normal',
    level: 35,
    ivs: { ivAtk: 13, ivDef: 7, ivSta: 9 },
    caughtDate: '2025-12-26',
  },
  {
    file: 'japanese.png',
    language: 'ja',
    region: 'JP',
    speciesId: 'eevee',
    form: 'normal',
    level: 14,
    ivs: { ivAtk: 5, ivDef: 0, ivSta: 10 },
    caughtDate: '2025-07-18',
    isLucky: true,
  },
];
