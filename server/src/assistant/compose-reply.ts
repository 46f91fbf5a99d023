import { getSpeciesName, MAX_QUESTION_LENGTH } from '../../../domain/src/index.ts';
import { selectRules } from './answers/index.ts';
import type { Answer, Facts } from './answers/rule.ts';
import type { ConversationContext, Reply, Source, Suggestion } from './assistant.schemas.ts';
import { createContext, listReadings } from './follow-up.ts';
import type { MessageKey } from './messages/texts.ts';
import { getTypedMoveName } from './parser/name-index.ts';
import type { ParsedQuestion } from './parser/parse-question.ts';
import type { Question } from './parser/question.ts';
import type { Token } from './parser/token.ts';

export type ReplyContent = Omit<Reply, 'quota'>;

const MAX_ROW_COUNT = 40;
const MAX_SOURCE_COUNT = 4;
const GENERAL_QUESTIONS: MessageKey[] = ['askWeekend', 'askBosses', 'askCommunityDay'];
const SPECIES_QUESTIONS: MessageKey[] = ['askCounters', 'askMoves'];

function createUnsureReply(
  answer: string,
  suggestions: Suggestion[],
  context?: ConversationContext,
): ReplyContent {
  return {
    answer,
    isUnsure: true,
    recordIds: [],
    sources: [],
    rows: [],
    counters: [],
    lockedCounterCount: 0,
    suggestions,
    context,
  };
}

function listSuggestions({ species: [species] }: Question, { texts }: Facts): Suggestion[] {
  const name = species ? getSpeciesName(species, texts.language) : '';
  return (species ? [...SPECIES_QUESTIONS, GENERAL_QUESTIONS[0]!] : GENERAL_QUESTIONS)
    .map(key => texts.formatMessage(key, { name }))
    .map(question => ({ label: question, question }));
}

/** Each choice is the same question with the full name of one candidate. */
function listChoices(text: string, name: Token, { catalog, texts }: Facts): Suggestion[] {
  const labels =
    name.species?.map(species => getSpeciesName(species, texts.language)) ??
    name.moves!.map(move => getTypedMoveName(catalog, move, texts.language));
  return labels.map(label => {
    const question = text.slice(0, name.start) + label + text.slice(name.end);
    return { label, question: question.length <= MAX_QUESTION_LENGTH ? question : label };
  });
}

function listUniqueSources(sources: Source[]): Source[] {
  return [...new Map(sources.map(source => [`${source.kind}/${source.id}`, source])).values()];
}

/** Two parts of a question, such as "date and hours", can have the same answer. */
function listUniqueAnswers(answers: Answer[]): Answer[] {
  return [...new Map(answers.map(answer => [answer.sentences.join(), answer])).values()];
}

function createReply(question: Question, answers: Answer[], { texts }: Facts): ReplyContent {
  const rows = answers.flatMap(answer => answer.rows ?? []).slice(0, MAX_ROW_COUNT);
  const sources = listUniqueSources(answers.flatMap(answer => answer.sources));
  const counterAnswer = answers.find(answer => answer.counters);
  return {
    answer: texts.joinSentences(answers.flatMap(answer => answer.sentences)),
    isUnsure: false,
    recordIds: [...new Set(sources.map(source => source.id))],
    // In a longer list, each row opens its own record.
    sources: sources.slice(0, MAX_SOURCE_COUNT),
    rows,
    counters: counterAnswer?.counters ?? [],
    lockedCounterCount: counterAnswer?.lockedCounterCount ?? 0,
    suggestions: [],
    context: createContext(question, answers[0]!),
  };
}

/** Answers the most likely reading that some rule accounts for completely, or is unsure. */
export async function composeReply(
  parsed: ParsedQuestion,
  context: ConversationContext | undefined,
  facts: Facts,
): Promise<ReplyContent> {
  const { formatMessage } = facts.texts;
  const question = listReadings(parsed, context, facts.catalog).find(
    reading => selectRules(reading).length > 0,
  );
  if (!question) {
    // A later "its" refers to the creature of this question, if it names one.
    const [reading] = parsed.readings;
    const nextContext =
      reading.species.length > 0 ? { ...createContext(reading, {}), topic: [] } : context;
    return createUnsureReply(formatMessage('unsure'), listSuggestions(reading, facts), nextContext);
  }
  if (parsed.ambiguousName) {
    return createUnsureReply(
      formatMessage('ambiguous'),
      listChoices(parsed.text, parsed.ambiguousName, facts),
      context,
    );
  }
  for (const rules of selectRules(question)) {
    const answers = await Promise.all(rules.map(async rule => rule.answer(question, facts)));
    if (answers.every(answer => answer !== undefined)) {
      const { choices } = answers[0]!;
      return choices
        ? createUnsureReply(formatMessage('ambiguous'), choices, context)
        : createReply(question, listUniqueAnswers(answers), facts);
    }
  }
  return createUnsureReply(
    formatMessage('noRecord'),
    listSuggestions(question, facts),
    createContext(question, {}),
  );
}
