import { hasAnyTag, type Tag, type Token } from './token.ts';

const ATTACKER_TAGS: Tag[] = ['species', 'typeName', 'pronoun'];

function isParticipant(token: Token): boolean {
  return hasAnyTag(token, ...ATTACKER_TAGS, 'villainName', 'grunt', 'leader', 'raid');
}

function resolveTag(tag: Tag, before: Token[], after: Token[]): Tag[] {
  const hasObject = after.some(isParticipant);
  switch (tag) {
    case 'beats': {
      // In "Rayquaza, what works against", the subject of the verb is the question word.
      const subject = before.findLast(
        token => isParticipant(token) || hasAnyTag(token, 'what', 'creature'),
      );
      const isOffense = subject && hasAnyTag(subject, ...ATTACKER_TAGS) && !hasObject;
      return ['beats', isOffense ? 'offense' : 'counter'];
    }
    case 'losesTo':
      return [hasObject && !before.some(isParticipant) ? 'offense' : 'weakness'];
    case 'counter': {
      const [agent, subject] = before.slice(-2);
      const isVerb = agent && subject && hasAnyTag(agent, 'agent') && isParticipant(subject);
      return isVerb ? ['beats', hasObject ? 'counter' : 'offense'] : ['counter'];
    }
    case 'use':
      return [
        hasObject && !before.some(token => hasAnyTag(token, 'species', 'typeName'))
          ? 'use'
          : 'choice',
      ];
    case 'versus': {
      // "What to use vs Kyogre" has one participant, whereas "Groudon vs Kyogre" compares two.
      const asksForCounter =
        hasObject &&
        !before.some(isParticipant) &&
        before.some(token => hasAnyTag(token, 'choice', 'best', 'team'));
      return asksForCounter ? ['beats', 'counter'] : ['compare'];
    }
    case 'last':
      // A verb in "How long does it last?", but not in "last month".
      return before.some(token => hasAnyTag(token, 'duration')) &&
        !after.some(({ tags }) => tags.length > 0)
        ? []
        : ['unknown'];
    case 'agent':
      return [];
    default:
      return [tag];
  }
}

/** Tells "what beats Machamp" (`counter`) from "what does Machamp beat" (`offense`). */
export function resolveDirections(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    if (!hasAnyTag(token, 'beats', 'losesTo', 'counter', 'use', 'versus', 'last', 'agent')) {
      return token;
    }
    const [before, after] = [tokens.slice(0, index), tokens.slice(index + 1)];
    return { ...token, tags: token.tags.flatMap(tag => resolveTag(tag, before, after)) };
  });
}
