export const IV_LABEL_KEYS = { ivAtk: 'attack', ivDef: 'defense', ivSta: 'hp' } as const;
