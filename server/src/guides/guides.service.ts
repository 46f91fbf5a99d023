import { Injectable } from '@nestjs/common';
import { type Catalog, type Guide, isGuideValid } from '../../../domain/src/index.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { Clock } from '../clock/clock.ts';
import { ContentCache } from '../content/content-cache.ts';
import { type PreparedResponse, prepareResponse } from '../content/prepared-response.ts';
import { addCounterTeam } from './counter-teams.ts';
import { GuidesRepository } from './guides.repository.ts';
import { guideListSchema } from './guides.schemas.ts';

interface GuideList {
  guides: Guide[];
  response: PreparedResponse;
}

/** What is derived from one version of the rows and the catalog. */
interface GuideLists {
  rows: Guide[];
  catalog: Catalog;
  /** Each list is prepared on its first request, so a free player waits for no counter team. */
  free?: GuideList;
  subscriber?: GuideList;
}

function prepareList(storedGuides: Guide[]): GuideList {
  const guides = guideListSchema.parse(storedGuides);
  return { guides, response: prepareResponse(guides) };
}

@Injectable()
export class GuidesService {
  private readonly getRows: () => Promise<Guide[]>;
  private lists: GuideLists | undefined;

  constructor(
    repository: GuidesRepository,
    private readonly catalogService: CatalogService,
    cache: ContentCache,
    private readonly clock: Clock,
  ) {
    this.getRows = cache.createGetter(['guides'], () => repository.listPublished(clock.getNow()));
  }

  /** Returns the published guides that are valid now. Only a subscriber's have counter teams. */
  async getPublished(isSubscriber: boolean): Promise<GuideList> {
    const lists = await this.getLists();
    const tier = isSubscriber ? 'subscriber' : 'free';
    const list = (lists[tier] ??= prepareList(
      isSubscriber ? lists.rows.map(guide => addCounterTeam(guide, lists.catalog)) : lists.rows,
    ));
    const nowMs = this.clock.getNow().getTime();
    const validGuides = list.guides.filter(guide => isGuideValid(guide, nowMs));
    if (validGuides.length < list.guides.length) {
      lists[tier] = prepareList(validGuides);
    }
    return lists[tier];
  }

  private async getLists(): Promise<GuideLists> {
    const [rows, catalog] = await Promise.all([this.getRows(), this.catalogService.getCatalog()]);
    if (this.lists?.rows !== rows || this.lists.catalog !== catalog) {
      this.lists = { rows, catalog };
    }
    return this.lists;
  }
}
