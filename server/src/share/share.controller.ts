import { readFileSync } from 'node:fs';
import { Controller, Get, Inject, Param, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';
import Negotiator from 'negotiator';
import { type Language, LANGUAGES } from '../../../domain/src/index.ts';
import { Public } from '../auth/auth.decorators.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { EventsService } from '../events/events.service.ts';
import { createEventView, TIME_FORMAT } from './event-view.ts';
import { SHARE_TEXTS } from './share-texts.ts';

const TEMPLATE = readFileSync(new URL('../../templates/share.mustache', import.meta.url), 'utf8');
const PATH_PREFIX = '/open/';

function selectLanguage({ request }: FastifyReply): Language {
  return (new Negotiator(request).language([...LANGUAGES]) ?? 'en') as Language;
}

/** The page behind a shared link, for a visitor whose phone did not open the app directly. */
@Controller('open')
@ApiExcludeController()
export class ShareController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly eventsService: EventsService,
    private readonly catalogService: CatalogService,
  ) {}

  @Get('events/:id')
  @Public()
  async getEventPage(@Param('id') id: string, @Res() reply: FastifyReply): Promise<void> {
    const language = selectLanguage(reply);
    const { events } = await this.eventsService.getPublished();
    const event = events.find(candidate => candidate.id === id);
    if (!event) {
      const message = SHARE_TEXTS[language].missingEvent;
      this.sendPage(reply.status(404), language, 'events', { message });
      return;
    }
    const catalog = await this.catalogService.getCatalog();
    const view = { event: createEventView(event, catalog, language) };
    this.sendPage(reply, language, `events/${event.id}`, view);
  }

  @Get('*')
  @Public()
  getLinkPage(@Res() reply: FastifyReply): void {
    const language = selectLanguage(reply);
    const appPath = reply.request.url.slice(PATH_PREFIX.length);
    this.sendPage(reply, language, appPath, { message: SHARE_TEXTS[language].tagline });
  }

  private sendPage(reply: FastifyReply, language: Language, appPath: string, view: object): void {
    const page = Mustache.render(TEMPLATE, {
      ...view,
      language,
      texts: SHARE_TEXTS[language],
      timeFormat: JSON.stringify(TIME_FORMAT),
      appUrl: `dexday://${appPath}`,
      appStoreUrl: this.config.APP_STORE_URL,
      playStoreUrl: this.config.PLAY_STORE_URL,
    });
    reply
      .type('text/html; charset=utf-8')
      .headers({ vary: 'accept-language', 'cache-control': 'no-cache' })
      .send(page);
  }
}
