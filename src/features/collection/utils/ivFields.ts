export const IV_FIELDS = ['ivAtk', 'ivDef', 'ivSta'] as const;
export type IvFieldName = (typeof IV_FIELDS)[number];

export const IV_LABEL_KEYS = { ivAtk: 'attack', ivDef: 'defense', ivSta: 'hp' } as const;
