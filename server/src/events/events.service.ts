import { Inject, Injectable } from '@nestjs/common';
import { DAY_MS, type GameEvent } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ContentCache } from '../content/content-cache.ts';
import { type PreparedResponse, prepareResponse } from '../content/prepared-response.ts';
import { EventsRepository } from './events.repository.ts';
import { eventListSchema } from './events.schemas.ts';

@Injectable()
export class EventsService {
  /** Returns the published events, without those that ended over EVENT_HISTORY_DAYS ago. */
  readonly getPublished: () => Promise<{ events: GameEvent[]; response: PreparedResponse }>;

  constructor(
    @Inject(CONFIG) config: Config,
    repository: EventsRepository,
    cache: ContentCache,
    clock: Clock,
  ) {
    this.getPublished = cache.createGetter(['events'], async () => {
      const endsAfter = new Date(clock.getNow().getTime() - config.EVENT_HISTORY_DAYS * DAY_MS);
      const events = eventListSchema.parse(await repository.listPublished(endsAfter));
      return { events, response: prepareResponse(events) };
    });
  }
}
