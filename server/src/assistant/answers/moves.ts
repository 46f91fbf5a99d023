import {
  type Catalog,
  findBestMoveset,
  getSpeciesReference,
  type Move,
  SECOND_MS,
  type Species,
} from '../../../../domain/src/index.ts';
import type { Row } from '../assistant.schemas.ts';
import type { MessageKey, Texts } from '../messages/texts.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { citeMove, createSpeciesRow, describeSpecies } from './sources.ts';
import { VARIANT_TAGS } from './tag-groups.ts';

function createMoveRow(move: Move, texts: Texts): Row {
  const source = citeMove(move, texts);
  const subtitle = texts.formatMessage('moveRow', {
    type: texts.getTypeName(move.type),
    power: move.power,
    energy: move.energy,
  });
  return { title: source.label, subtitle, type: move.type, source };
}

function findMoves(moveIds: string[], catalog: Catalog): Move[] {
  return moveIds.flatMap(moveId => catalog.findMove(moveId) ?? []);
}

function canLearn({ fastMoves, chargedMoves, eliteMoves, shadow }: Species, move: Move): boolean {
  const statusMoves = shadow?.isReleased ? [shadow.shadowMove, shadow.purifiedMove] : [];
  return [fastMoves, chargedMoves, eliteMoves, statusMoves].some(moveIds =>
    moveIds.includes(move.id),
  );
}

function describeEliteMoves(species: Species, moves: Move[], texts: Texts): string[] {
  return moves
    .filter(move => species.eliteMoves.includes(move.id))
    .map(move => texts.formatMessage('needsElite', { move: texts.localize(move.name) }));
}

function answerMovePool(question: Question, { texts, catalog }: Facts): Answer {
  const species = question.species[0]!;
  const { name, source } = describeSpecies(species, texts);
  const pools: [Tag, MessageKey, string[]][] = [
    ['fast', 'fastMoves', species.fastMoves],
    ['charged', 'chargedMoves', species.chargedMoves],
    ['elite', 'eliteMoves', species.eliteMoves],
  ];
  const isFiltered = hasTag(question, 'fast', 'charged', 'elite');
  const isAsked = (tag: Tag, move: Move) => !isFiltered || hasTag(question, tag, move.kind);
  const groups = pools
    .map(([tag, label, moveIds]) => ({
      label,
      moves: findMoves(moveIds, catalog).filter(move => isAsked(tag, move)),
    }))
    .filter(group => group.moves.length > 0);
  const lists = groups.map(({ label, moves }) =>
    texts.formatLabeled(
      texts.formatMessage(label),
      moves.map(move => texts.localize(move.name)),
    ),
  );
  const lacksElite = hasTag(question, 'elite') && species.eliteMoves.length === 0;
  return {
    sentences: [
      texts.formatMessage('movesOf', { name }),
      ...lists,
      ...(lacksElite ? [texts.formatMessage('noEliteMoves')] : []),
    ],
    rows: groups.flatMap(group => group.moves.map(move => createMoveRow(move, texts))),
    sources: [source],
  };
}

function answerBestMoveset(question: Question, { texts, catalog }: Facts): Answer | undefined {
  const species = question.species[0]!;
  const moveset = findBestMoveset(catalog, species);
  if (!moveset) {
    return undefined;
  }
  const { name, source } = describeSpecies(species, texts);
  const moves = findMoves([moveset.fast, moveset.charged], catalog);
  return {
    sentences: [
      texts.formatMessage('bestMoveset', {
        name,
        fast: texts.getMoveName(moveset.fast),
        charged: texts.getMoveName(moveset.charged),
      }),
      ...describeEliteMoves(species, moves, texts),
    ],
    rows: moves.map(move => createMoveRow(move, texts)),
    sources: [source, ...moves.map(move => citeMove(move, texts))],
  };
}

function answerMoveData({ moves }: Question, { texts }: Facts): Answer {
  return {
    sentences: moves.map(({ name, type, kind, power, energy, durationMs }) =>
      texts.formatMessage(`move_${kind}`, {
        name: texts.localize(name),
        type: texts.getTypeName(type),
        power,
        energy,
        seconds: durationMs / SECOND_MS,
      }),
    ),
    sources: moves.map(move => citeMove(move, texts)),
  };
}

function answerCanLearn({ species: [species], moves }: Question, { texts }: Facts): Answer {
  const { name, source } = describeSpecies(species!, texts);
  return {
    sentences: [
      ...moves.map(move =>
        texts.formatMessage(canLearn(species!, move) ? 'canLearn' : 'cannotLearn', {
          name,
          move: texts.localize(move.name),
        }),
      ),
      ...describeEliteMoves(species!, moves, texts),
    ],
    sources: [source, ...moves.map(move => citeMove(move, texts))],
  };
}

function answerLearners({ moves }: Question, { texts, catalog }: Facts): Answer | undefined {
  const rows = catalog.species
    .filter(
      species =>
        species.isReleased && !species.mega && moves.every(move => canLearn(species, move)),
    )
    .sort((first, second) => second.baseAtk - first.baseAtk)
    .map(species =>
      createSpeciesRow(
        getSpeciesReference(species),
        species.types.map(texts.getTypeName).join(' · '),
        texts,
      ),
    );
  const values = {
    move: texts.formatList(moves.map(move => texts.localize(move.name))),
    names: texts.formatSummary(rows.map(row => row.title)),
  };
  return rows.length > 0
    ? {
        sentences: [texts.formatMessage('learners', values)],
        rows,
        sources: moves.map(move => citeMove(move, texts)),
      }
    : undefined;
}

const MOVE_WORDS: Tag[] = ['moves', 'fast', 'charged', 'elite', 'learn'];
const MOVE_TAGS: Tag[] = [...MOVE_WORDS, ...VARIANT_TAGS, 'attack', 'mine', 'raid', 'tier'];

export const moveRules: Rule[] = [
  { requires: [['species'], ['move']], accepts: [...MOVE_TAGS, 'obtain'], answer: answerCanLearn },
  {
    requires: [['species'], ['best', 'use', 'advice'], [...MOVE_WORDS, 'attack']],
    accepts: [...MOVE_TAGS, 'power', 'effective'],
    answer: answerBestMoveset,
  },
  {
    requires: [['species'], MOVE_WORDS],
    accepts: [...MOVE_TAGS, 'obtain'],
    // The player's own copy has moves that no record lists.
    conditions: { mine: ['learn', 'obtain'] },
    answer: answerMovePool,
  },
  {
    requires: [['move'], ['learn', 'creature']],
    accepts: ['moves', 'attack', 'obtain'],
    answer: answerLearners,
  },
  {
    requires: [
      ['move'],
      ['power', 'type', 'stats', 'moves', 'attack', 'fast', 'charged', 'compare'],
    ],
    accepts: ['amount', 'how', 'price', 'when', 'end', 'effective', 'raid', 'typeName', 'obtain'],
    // "How do I get this move?" and "When can I get it?" do not ask for its figures.
    conditions: { obtain: ['power'], how: ['power', 'stats', 'fast', 'compare'] },
    answer: answerMoveData,
  },
  {
    requires: [['move'], ['about', 'what']],
    accepts: [],
    rejects: ['incidental', 'choice', 'now'],
    answer: answerMoveData,
  },
];
