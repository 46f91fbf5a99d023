import { Inject, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { ArtworkStyle, Species, SpeciesReference } from '../../../domain/src/index.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { ArtworkSource } from './artwork-source.ts';
import { renderArtwork } from './render-artwork.ts';

@Injectable()
export class ArtworkService {
  private readonly cache: LRUCache<
    string,
    Buffer,
    { species: Species; size: number; style: ArtworkStyle }
  >;

  constructor(
    @Inject(CONFIG) config: Config,
    source: ArtworkSource,
    private readonly catalogService: CatalogService,
  ) {
    this.cache = new LRUCache({
      maxSize: config.ARTWORK_CACHE_BYTES,
      sizeCalculation: image => image.length,
      async fetchMethod(_key, _staleImage, { context: { species, size, style } }) {
        const image = await source.findImage(species);
        return image && renderArtwork(image, size, style);
      },
    });
  }

  async getImage(reference: SpeciesReference, size: number, style: ArtworkStyle): Promise<Buffer> {
    const key = `${reference.speciesId}/${reference.form}`;
    const species = (await this.catalogService.getCatalog()).findSpecies(reference);
    const image =
      species &&
      (await this.cache.fetch(`${key}/${size}/${style}`, { context: { species, size, style } }));
    if (!image) {
      throw new ApiError('not_found', `No artwork exists for ${key}.`);
    }
    return image;
  }
}
