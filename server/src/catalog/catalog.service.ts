import { Injectable } from '@nestjs/common';
import { type Catalog, createCatalog, getBundledCatalog } from '../../../domain/src/index.ts';
import { ContentCache } from '../content/content-cache.ts';
import { type PreparedResponse, prepareResponse } from '../content/prepared-response.ts';
import { CatalogRepository } from './catalog.repository.ts';

/** Serves the later of the bundled snapshot and the snapshots in the database. */
@Injectable()
export class CatalogService {
  private readonly getCurrent: () => Promise<{ catalog: Catalog; response: PreparedResponse }>;

  constructor(repository: CatalogRepository, cache: ContentCache) {
    this.getCurrent = cache.createGetter(['catalog_snapshots'], async () => {
      const bundledCatalog = getBundledCatalog();
      const snapshot = await repository.findLatestAfter(bundledCatalog.version);
      const catalog = snapshot ? createCatalog(snapshot) : bundledCatalog;
      // The version is the ETag, so an app can revalidate the snapshot that it was bundled with.
      return { catalog, response: prepareResponse(catalog, catalog.version) };
    });
  }

  async getCatalog(): Promise<Catalog> {
    return (await this.getCurrent()).catalog;
  }

  async getResponse(): Promise<PreparedResponse> {
    return (await this.getCurrent()).response;
  }
}
