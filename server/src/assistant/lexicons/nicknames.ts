import type { Phrases } from './lexicon.ts';

/** Players' names for species, by species id. */
export const SPECIES_NICKNAMES: Record<string, Phrases> = {
  azumarill: 'azu',
  charizard: 'zard, リザ',
  dragonite: 'dnite, d nite, dragonight',
  eevee: 'evee, eeve',
  excadrill: 'exca, ドリュ',
  garchomp: 'chomp, ガブ',
  giratina: 'gira, tina',
  gyarados: 'gyara, ギャラ',
  ho_oh: 'ho oh',
  magikarp: 'karp',
  mamoswine: 'mamo',
  medicham: 'medi',
  metagross: 'グロス',
  mewtwo: 'mew (two|2), m2, ミュウ2, ミュウツ',
  pikachu: 'pika, ピカ',
  rayquaza: 'ray, rayray, quaza, rayq, レック',
  salamence: 'mence, マンダ',
  snorlax: 'lax',
  swampert: 'swampy',
  tyranitar: 'ttar, t tar, バンギ',
};

/** Words for a form that its names lack, by form id. */
export const FORM_SYNONYMS: Record<string, Phrases> = {
  alola: 'alolan(o|a)',
  armored: 'armoured, armor, blindado, アーマー',
  female: 'hembra, fêmea, メス',
  galar: 'galarian(o|a)',
  origin: 'original, o',
  primal: 'primigenia, primitiva, 原始',
};
