import { Injectable } from '@nestjs/common';
import { type Catalog, createCatalog } from '../../../domain/src/index.ts';
import { ContentCache } from '../content/content-cache.ts';
import { type PreparedResponse, prepareResponse } from '../content/prepared-response.ts';
import { applyReleases } from './apply-releases.ts';
import { CatalogRepository } from './catalog.repository.ts';

/** Serves the latest snapshot, with the release status that editors have set. */
@Injectable()
export class CatalogService {
  private readonly getCurrent: () => Promise<{ catalog: Catalog; response: PreparedResponse }>;

  constructor(repository: CatalogRepository, cache: ContentCache) {
    let current: { catalog: Catalog; response: PreparedResponse } | undefined;
    this.getCurrent = cache.createGetter(['catalog_snapshots', 'form_releases'], async () => {
      const snapshot = await repository.getLatestSnapshot();
      const catalog = createCatalog(applyReleases(snapshot, await repository.getReleases()));
      // The daily reload keeps an unchanged catalog, since indexes are cached by its identity.
      if (current?.catalog.version !== catalog.version) {
        // The version is the ETag, so an app can revalidate the snapshot that it was bundled with.
        current = { catalog, response: prepareResponse(catalog, catalog.version) };
      }
      return current;
    });
  }

  async getCatalog(): Promise<Catalog> {
    return (await this.getCurrent()).catalog;
  }

  async getResponse(): Promise<PreparedResponse> {
    return (await this.getCurrent()).response;
  }
}
