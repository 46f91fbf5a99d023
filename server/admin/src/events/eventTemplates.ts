import {
  type Catalog,
  type EventType,
  getSpeciesName,
  getSpeciesReference,
  HOUR_MS,
  type Language,
  LANGUAGES,
  listEvolutions,
  type LocalizedText,
  type Species,
} from '../../../../domain/src/index.ts';
import type { AdminEvent } from '../api/types.ts';

export const BLANK_EVENT: AdminEvent = {
  id: '',
  name: { en: '' },
  type: 'other',
  startUtc: null,
  endUtc: null,
  localTime: true,
  keyTimes: [],
  ticketed: false,
  ticketText: null,
  bonuses: [],
  featured: [],
  links: [],
  changeNote: null,
  isPublished: false,
};

interface EventTemplate {
  name: Record<Language, string>;
  startHour: number;
  endHour: number;
  /** With it, the event also features the evolutions of the creature. */
  evolveByHour?: number;
}

export const EVENT_TEMPLATES = {
  community: {
    name: {
      en: '{name} Community Day',
      es: 'Día de la Comunidad de {name}',
      'pt-BR': 'Dia Comunitário de {name}',
      ja: '{name}のコミュニティ・デイ',
    },
    startHour: 14,
    endHour: 17,
    evolveByHour: 21,
  },
  raid_hour: {
    name: {
      en: '{name} Raid Hour',
      es: 'Hora de incursiones de {name}',
      'pt-BR': 'Hora de Reides de {name}',
      ja: '{name}のレイドアワー',
    },
    startHour: 18,
    endHour: 19,
  },
  spotlight: {
    name: {
      en: '{name} Spotlight Hour',
      es: 'Hora destacada de {name}',
      'pt-BR': 'Hora do Holofote de {name}',
      ja: '{name}のスポットライトアワー',
    },
    startHour: 18,
    endHour: 19,
  },
} satisfies Partial<Record<EventType, EventTemplate>>;

export type TemplateType = keyof typeof EVENT_TEMPLATES;

const EVOLVE_BY = {
  en: 'Evolve by',
  es: 'Evolucionar hasta',
  'pt-BR': 'Evoluir até',
  ja: '進化の期限',
};

/** `isoDate` is the `YYYY-MM-DD` day of the event, whose times are local. */
export function fillTemplate(
  catalog: Catalog,
  type: TemplateType,
  species: Species,
  isoDate: string,
): AdminEvent {
  const { name, startHour, endHour, evolveByHour }: EventTemplate = EVENT_TEMPLATES[type];
  const getTime = (hour: number) => new Date(Date.parse(isoDate) + hour * HOUR_MS).toISOString();
  const names = LANGUAGES.map(language => [
    language,
    name[language].replace('{name}', getSpeciesName(species, language)),
  ]);
  const evolutions = evolveByHour ? listEvolutions(catalog, species) : [];

  return {
    ...BLANK_EVENT,
    type,
    name: Object.fromEntries(names) as LocalizedText,
    startUtc: getTime(startHour),
    endUtc: getTime(endHour),
    keyTimes:
      evolveByHour && evolutions.length > 0
        ? [{ label: EVOLVE_BY, timeUtc: getTime(evolveByHour) }]
        : [],
    featured: [species, ...evolutions.map(evolution => evolution.species)].map(entry => ({
      ...getSpeciesReference(entry),
      shinyAvailable: type === 'community',
      note: null,
      exclusiveMove: null,
    })),
  };
}
