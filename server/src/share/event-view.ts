import {
  type Catalog,
  type GameEvent,
  getLocalizedText,
  getSpeciesName,
  type Language,
} from '../../../domain/src/index.ts';
import { SHARE_TEXTS } from './share-texts.ts';

const MAX_FEATURED_COUNT = 12;

/** public/share.js formats fixed times again with these options, in the visitor's zone. */
export const TIME_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

/** Returns the values that templates/share.mustache shows for `event`. */
export function createEventView(event: GameEvent, catalog: Catalog, language: Language) {
  const texts = SHARE_TEXTS[language];
  const formatter = new Intl.DateTimeFormat(language, { ...TIME_FORMAT, timeZone: 'UTC' });

  function createTimeRow(label: string, timeUtc: string | null) {
    if (timeUtc === null) {
      return { label, text: texts.unannounced, instant: null };
    }
    const time = formatter.format(Date.parse(timeUtc));
    return event.localTime
      ? { label, text: texts.localTime.replace('{time}', time), instant: null }
      : { label, text: `${time} UTC`, instant: timeUtc };
  }

  const times = [
    createTimeRow(texts.starts, event.startUtc),
    createTimeRow(texts.ends, event.endUtc),
    ...event.keyTimes.map(({ label, timeUtc }) =>
      createTimeRow(getLocalizedText(label, language), timeUtc),
    ),
  ];
  const featured = event.featured
    .flatMap(entry => catalog.findSpecies(entry) ?? [])
    .slice(0, MAX_FEATURED_COUNT)
    .map(species => ({
      speciesName: getSpeciesName(species, language),
      artworkUrl: `/artwork/${species.id}/${species.form}`,
    }));
  const ticketFallback = event.ticketed ? texts.ticketNeeded : null;

  return {
    name: getLocalizedText(event.name, language),
    description: `${texts.starts}: ${times[0]!.text}`,
    heroArtworkUrl: featured[0] && `${featured[0].artworkUrl}?size=512`,
    times,
    featured,
    bonuses: event.bonuses.map(bonus => getLocalizedText(bonus, language)),
    ticketText: event.ticketText ? getLocalizedText(event.ticketText, language) : ticketFallback,
    changeNote: event.changeNote && getLocalizedText(event.changeNote, language),
    isSample: event.isSample,
  };
}
