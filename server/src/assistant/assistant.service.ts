import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { type Catalog, resolveBosses, resolveEvents } from '../../../domain/src/index.ts';
import { BossesService } from '../bosses/bosses.service.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { Clock } from '../clock/clock.ts';
import { EventsService } from '../events/events.service.ts';
import { GuidesService } from '../guides/guides.service.ts';
import type { QuestionRequest } from './assistant.schemas.ts';
import { composeReply, type ReplyContent } from './compose-reply.ts';
import { createTexts, type Texts } from './messages/texts.ts';
import { parseQuestion } from './parser/parse-question.ts';

const TEXTS_CACHE_SIZE = 200;

@Injectable()
export class AssistantService {
  /** Creating the `Intl` formatters takes longer than composing an answer. */
  private readonly textsCache = new LRUCache<string, Texts>({ max: TEXTS_CACHE_SIZE });

  constructor(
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
      isSubscriber,
      texts,
      getCounters: (boss, options) => this.bosses.getCounters(boss, isSubscriber, options),
    });
  }

  private getTexts(catalog: Catalog, request: QuestionRequest): Texts {
    const { language, uses24HourClock = language !== 'en' } = request;
    const key = [catalog.version, language, request.timeZone, uses24HourClock].join();
    let texts = this.textsCache.get(key);
    if (!texts) {
      // The canonical name bounds the domain's per-zone cache, since zone names ignore case.
      const { timeZone } = new Intl.DateTimeFormat('en', {
        timeZone: request.timeZone,
      }).resolvedOptions();
      texts = createTexts(catalog, { language, timeZone, uses24HourClock });
      this.textsCache.set(key, texts);
    }
    return texts;
  }
}
