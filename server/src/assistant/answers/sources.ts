import {
  type CreatureType,
  type EggGuide,
  getSpeciesName,
  getSpeciesReference,
  type Guide,
  isMaxBattle,
  type Move,
  type RaidBoss,
  type RaidTier,
  type ResolvedEvent,
  type Species,
  type SpeciesReference,
} from '../../../../domain/src/index.ts';
import type { Row, Source } from '../assistant.schemas.ts';
import type { Texts } from '../messages/texts.ts';

export function citeSpecies(reference: SpeciesReference, texts: Texts): Source {
  return {
    kind: 'species',
    id: `${reference.speciesId}:${reference.form}`,
    label: texts.getSpeciesName(reference),
  };
}

export function describeSpecies(species: Species, texts: Texts) {
  const reference = getSpeciesReference(species);
  return {
    name: getSpeciesName(species, texts.language),
    reference,
    source: citeSpecies(reference, texts),
  };
}

export function citeMove(move: Move, texts: Texts): Source {
  return { kind: 'move', id: move.id, label: texts.localize(move.name) };
}

export function citeTypes(types: readonly CreatureType[], texts: Texts): Source {
  return { kind: 'types', id: types.join(':'), label: texts.formatMessage('typeChart') };
}

export function citeEvent({ event }: ResolvedEvent, texts: Texts): Source {
  return { kind: 'event', id: event.id, label: texts.localize(event.name) };
}

export function citeBoss(boss: RaidBoss, texts: Texts): Source {
  const label = texts.formatMessage(isMaxBattle(boss.tier) ? 'maxSource' : 'raidSource', {
    name: getVariantName(boss, texts),
  });
  return { kind: 'boss', id: boss.id, label };
}

function getEggPoolName({ payload }: EggGuide, texts: Texts): string {
  return texts.formatMessage(`egg_${payload.source}`, { distance: payload.distanceKm });
}

function getGuideName(guide: Guide, texts: Texts): string {
  switch (guide.kind) {
    case 'egg':
      return getEggPoolName(guide, texts);
    case 'research':
      return texts.localize(guide.payload.task);
    case 'rocket': {
      const { name, quote, type } = guide.payload;
      // Grunts without a type differ only in what they say.
      return quote && !type
        ? texts.formatAnnotated(texts.localize(name), texts.localize(quote))
        : texts.localize(name);
    }
    case 'promo':
      return guide.payload.code;
  }
}

export function citeGuide(guide: Guide, texts: Texts): Source {
  return { kind: guide.kind, id: guide.id, label: getGuideName(guide, texts) };
}

/** Returns the name with "Shadow", "Dynamax" or "Gigantamax" where one applies. */
export function getVariantName(
  variant: SpeciesReference & { shadow: boolean; tier?: RaidTier },
  texts: Texts,
): string {
  const name = texts.getSpeciesName(variant);
  if (variant.tier && isMaxBattle(variant.tier)) {
    return texts.formatMessage(variant.tier === 'gigantamax' ? 'gigantamaxName' : 'dynamaxName', {
      name,
    });
  }
  return variant.shadow ? texts.formatMessage('shadowName', { name }) : name;
}

export function createSpeciesRow(
  { speciesId, form }: SpeciesReference,
  subtitle: string,
  texts: Texts,
  canBeShiny?: boolean,
): Row {
  const source = citeSpecies({ speciesId, form }, texts);
  return { title: source.label, subtitle, species: { speciesId, form }, canBeShiny, source };
}

export function createEventRow(resolved: ResolvedEvent, texts: Texts, detail?: string): Row {
  const source = citeEvent(resolved, texts);
  const schedule = texts.formatSchedule(resolved, resolved.event.localTime);
  return {
    title: source.label,
    subtitle: detail ? `${detail} · ${schedule}` : schedule,
    species: resolved.event.featured[0],
    source,
  };
}
