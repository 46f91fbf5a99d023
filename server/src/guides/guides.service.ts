import { Injectable } from '@nestjs/common';
import {
  type Catalog,
  type Guide,
  isGuideValid,
  listGuideEncounters,
  pickVillainTeam,
} from '../../../domain/src/index.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { Clock } from '../clock/clock.ts';
import { ContentCache } from '../content/content-cache.ts';
import { type PreparedResponse, prepareResponse } from '../content/prepared-response.ts';
import { GuidesRepository } from './guides.repository.ts';
import { guideListSchema } from './guides.schemas.ts';

interface GuideList {
  guides: Guide[];
  response: PreparedResponse;
}

function addCounterTeam(guide: Guide, catalog: Catalog): Guide {
  if (guide.kind !== 'rocket' || !listGuideEncounters(guide).every(catalog.findSpecies)) {
    return guide;
  }
  return {
    ...guide,
    counterTeam: pickVillainTeam(
      catalog,
      guide.payload.slots.map(slot => slot.options),
    ),
  };
}

function prepareList(storedGuides: Guide[]): GuideList {
  const guides = guideListSchema.parse(storedGuides);
  return { guides, response: prepareResponse(guides) };
}

@Injectable()
export class GuidesService {
  private readonly getLists: () => Promise<Record<'free' | 'subscriber', GuideList>>;

  constructor(
    repository: GuidesRepository,
    catalogService: CatalogService,
    cache: ContentCache,
    private readonly clock: Clock,
  ) {
    this.getLists = cache.createGetter(['guides', 'catalog_snapshots'], async () => {
      const guides = await repository.listPublished(clock.getNow());
      const catalog = await catalogService.getCatalog();
      return {
        free: prepareList(guides),
        subscriber: prepareList(guides.map(guide => addCounterTeam(guide, catalog))),
      };
    });
  }

  /** Returns the published guides that are valid now. Only a subscriber's have counter teams. */
  async getPublished(isSubscriber: boolean): Promise<GuideList> {
    const lists = await this.getLists();
    const tier = isSubscriber ? 'subscriber' : 'free';
    const nowMs = this.clock.getNow().getTime();
    const validGuides = lists[tier].guides.filter(guide => isGuideValid(guide, nowMs));
    if (validGuides.length < lists[tier].guides.length) {
      lists[tier] = prepareList(validGuides);
    }
    return lists[tier];
  }
}
