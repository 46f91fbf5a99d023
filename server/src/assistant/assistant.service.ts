import { Inject, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import {
  type Catalog,
  DAY_MS,
  LANGUAGES,
  resolveBosses,
  resolveEvents,
} from '../../../domain/src/index.ts';
import { BossesService } from '../bosses/bosses.service.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { EventsService } from '../events/events.service.ts';
import { GuidesService } from '../guides/guides.service.ts';
import type { QuestionRequest } from './assistant.schemas.ts';
import { composeReply, type ReplyContent } from './compose-reply.ts';
import { createTexts, type Texts } from './messages/texts.ts';
import { parseQuestion } from './parser/parse-question.ts';
import { getCanonicalTimeZone } from './time-zone.ts';

const TEXTS_CACHE_SIZE = 200;
/** The misspelling loads the dictionary. */
const WARM_UP_QUESTION = 'Pikachuu counters';

@Injectable()
export class AssistantService {
  /** Creating the `Intl` formatters takes longer than composing an answer. */
  private readonly textsCache = new LRUCache<string, Texts>({ max: TEXTS_CACHE_SIZE });

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly catalogs: CatalogService,
    private readonly events: EventsService,
    private readonly bosses: BossesService,
    private readonly guides: GuidesService,
    private readonly clock: Clock,
  ) {}

  async answerQuestion(request: QuestionRequest, isSubscriber: boolean): Promise<ReplyContent> {
    const [catalog, { events }, bosses, { guides }] = await Promise.all([
      this.catalogs.getCatalog(),
      this.events.getPublished(),
      this.bosses.listBosses(isSubscriber),
      this.guides.getPublished(isSubscriber),
    ]);
    const nowMs = this.clock.getNow().getTime();
    const texts = this.getTexts(catalog, request);
    const parsed = parseQuestion(
      request.question,
      request.language,
      { catalog, events, guides },
      texts.getLocalDay(nowMs),
    );
    return composeReply(parsed, request.context, {
      catalog,
      events: resolveEvents(events, texts.timeZone),
      bosses: resolveBosses(bosses, texts.timeZone),
      guides,
      nowMs,
      historyStartMs: nowMs - this.config.EVENT_HISTORY_DAYS * DAY_MS,
      isSubscriber,
      texts,
      getCounters: (boss, options) => this.bosses.getCounters(boss, isSubscriber, options),
    });
  }

  /** Builds the indexes, boss counters and villain teams, so that no request waits for them. */
  async warmCaches(): Promise<void> {
    for (const language of LANGUAGES) {
      const request = { question: WARM_UP_QUESTION, language, timeZone: 'UTC' };
      await this.answerQuestion(request, false);
      await this.answerQuestion(request, true);
    }
  }

  private getTexts(catalog: Catalog, request: QuestionRequest): Texts {
    const { language, uses24HourClock = language !== 'en' } = request;
    const timeZone = getCanonicalTimeZone(request.timeZone);
    const key = [catalog.version, language, timeZone, uses24HourClock].join();
    let texts = this.textsCache.get(key);
    if (!texts) {
      texts = createTexts(catalog, { language, timeZone, uses24HourClock });
      this.textsCache.set(key, texts);
    }
    return texts;
  }
}
