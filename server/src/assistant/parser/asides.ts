import { hasAnyTag, startsClause, type Tag, type Token } from './token.ts';

const WORDS_WITHOUT_TOPIC: Tag[] = ['aside', 'incidental', 'conjunction', 'pronoun', 'mine', 'now'];

function listClauses(tokens: Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    if (startsClause(token)) {
      clauses.push([]);
    }
    clauses.at(-1)!.push(token);
  }
  return clauses;
}

function hasTopic({ tags }: Token): boolean {
  return tags.some(tag => !WORDS_WITHOUT_TOPIC.includes(tag));
}

/**
 * A word such as "friends" is harmless before the question ("My friends ask what beats Kyogre") or
 * in a clause of its own. Inside the question ("Can my friends beat Kyogre?") it is unknown.
 */
export function resolveAsides(tokens: Token[]): Token[] {
  const questionStart = tokens.findLast(({ hints }) => hints.includes('openQuestion'))?.start ?? 0;
  const clauses = listClauses(tokens);
  const lastTopicIndex = clauses.findLastIndex(clause => clause.some(hasTopic));
  return clauses.flatMap((clause, index) =>
    clause.map((token): Token => {
      if (!hasAnyTag(token, 'aside')) {
        return token;
      }
      const isOutsideQuestion =
        token.start < questionStart ||
        !clause.some(hasTopic) ||
        (index < lastTopicIndex && questionStart === 0);
      return { ...token, tags: [isOutsideQuestion ? 'incidental' : 'unknown'] };
    }),
  );
}
