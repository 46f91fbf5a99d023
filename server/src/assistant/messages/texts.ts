import {
  type Catalog,
  createTimeFormatter,
  type CreatureType,
  DAY_MS,
  getLocalizedText,
  getSpeciesName,
  type Language,
  type LocalizedText,
  type ResolvedSchedule,
  type SpeciesReference,
  type TimeFormatOptions,
  type Weather,
} from '../../../../domain/src/index.ts';
import type { DayRange } from '../parser/token.ts';
import { en, type Messages } from './en.ts';
import { es } from './es.ts';
import { ja } from './ja.ts';
import { ptBr } from './pt-br.ts';

const MESSAGES: Record<Language, Messages> = { en, es, 'pt-BR': ptBr, ja };
const DEFAULT_SUMMARY_COUNT = 4;

export type MessageKey = keyof Messages;
export type Texts = ReturnType<typeof createTexts>;

/** Composes the parts of an answer in the player's language, time zone and clock style. */
export function createTexts(catalog: Catalog, options: TimeFormatOptions) {
  const { language } = options;
  const time = createTimeFormatter(options);
  const numberFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const conjunctionFormat = new Intl.ListFormat(language);
  const disjunctionFormat = new Intl.ListFormat(language, { type: 'disjunction' });
  const localize = (text: LocalizedText) => getLocalizedText(text, language);

  function formatMessage(key: MessageKey, values: Record<string, string | number> = {}): string {
    return MESSAGES[language][key].replace(/\{(\w+)\}/g, (_match, name: string) => {
      const value = values[name]!;
      return typeof value === 'number' ? numberFormat.format(value) : value;
    });
  }

  /** Names the first `maxCount` items and counts the rest. */
  function formatSummary(items: string[], maxCount = DEFAULT_SUMMARY_COUNT): string {
    const rest = formatMessage('more', { count: items.length - maxCount });
    return conjunctionFormat.format(
      items.length > maxCount + 1 ? [...items.slice(0, maxCount), rest] : items,
    );
  }

  function formatInstant(instantMs: number, timeText = time.formatTime(instantMs)): string {
    return formatMessage('dayAndTime', { day: time.formatDate(instantMs, 'day'), time: timeText });
  }

  function formatSchedule({ startMs, endMs }: ResolvedSchedule, isLocal: boolean): string {
    const markLocal = (text: string) =>
      isLocal ? formatMessage('localTime', { time: text }) : text;
    if (startMs === null) {
      return endMs === null
        ? formatMessage('unannounced')
        : formatMessage('until', { time: markLocal(formatInstant(endMs)) });
    }
    if (endMs === null) {
      return formatMessage('from', { time: markLocal(formatInstant(startMs)) });
    }
    return markLocal(
      time.getLocalDay(startMs) === time.getLocalDay(endMs)
        ? formatInstant(startMs, time.formatTimeRange(startMs, endMs))
        : `${formatInstant(startMs)} – ${formatInstant(endMs)}`,
    );
  }

  return {
    language,
    timeZone: options.timeZone,
    getLocalDay: time.getLocalDay,
    localize,
    formatMessage,
    formatSummary,
    formatInstant,
    formatSchedule,
    formatList: (items: string[]) => conjunctionFormat.format(items),
    formatAlternatives: (items: string[]) => disjunctionFormat.format(items),
    formatLabeled: (label: string, items: string[], maxCount = items.length) =>
      formatMessage('labeled', { label, items: formatSummary(items, maxCount) }),
    formatAnnotated: (name: string, note: string) => formatMessage('annotated', { name, note }),
    formatMultiplier: (multiplier: number) => `${numberFormat.format(multiplier)}×`,
    formatDays: ({ firstDayMs, dayCount }: DayRange) =>
      [...new Set([firstDayMs, firstDayMs + (dayCount - 1) * DAY_MS])]
        .map(dayMs => time.formatWallClock(dayMs, 'day'))
        .join(' – '),
    joinSentences: (sentences: string[]) =>
      sentences
        .map(sentence => sentence.charAt(0).toUpperCase() + sentence.slice(1))
        // A Portuguese date ends with the period of its month.
        .map(sentence => sentence.replace(/\.\.$/, '.'))
        .join(language === 'ja' ? '' : ' '),

    getSpeciesName(reference: SpeciesReference): string {
      const species = catalog.findSpecies(reference);
      return species ? getSpeciesName(species, language) : reference.speciesId;
    },
    getMoveName: (moveId: string) => localize(catalog.findMove(moveId)?.name ?? { en: moveId }),
    getTypeName: (type: CreatureType) => localize(catalog.typeNames[type]),
    getWeatherName: (weather: Weather) => localize(catalog.weatherNames[weather]),
  };
}
