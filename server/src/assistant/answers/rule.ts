import type {
  BossDefinition,
  Catalog,
  CounterEntry,
  CounterList,
  CounterOptions,
  Guide,
  ResolvedBoss,
  ResolvedEvent,
} from '../../../../domain/src/index.ts';
import type { ConversationContext, Row, Source, Suggestion } from '../assistant.schemas.ts';
import type { Texts } from '../messages/texts.ts';
import type { Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';

/** The records that this player may see, in their time zone. */
export interface Facts {
  catalog: Catalog;
  events: ResolvedEvent[];
  bosses: ResolvedBoss[];
  guides: Guide[];
  nowMs: number;
  /** `events` omits those that ended before this instant. */
  historyStartMs: number;
  isSubscriber: boolean;
  texts: Texts;
  getCounters(
    boss: BossDefinition & { id?: string },
    options: CounterOptions,
  ): Promise<CounterList>;
}

export interface Answer {
  sentences: string[];
  sources: Source[];
  rows?: Row[];
  counters?: CounterEntry[];
  lockedCounterCount?: number;
  /** Set when several records fit, and the player must pick one. */
  choices?: Suggestion[];
  /** What "it" means next, where the question did not name it. */
  subject?: Omit<ConversationContext, 'topic'>;
}

/** A rule applies when the question has no tag outside `requires`, `accepts` and IGNORED_TAGS. */
export interface Rule {
  /** The question needs one tag of each group. */
  requires: Tag[][];
  accepts: Tag[];
  /** Ignored tags that would change the meaning here. */
  rejects?: Tag[];
  /** For a tag that fits only beside another, the tags of which the question needs one. */
  conditions?: Partial<Record<Tag, Tag[]>>;
  /** Returns undefined when no record fits. */
  answer(question: Question, facts: Facts): Answer | undefined | Promise<Answer | undefined>;
}
