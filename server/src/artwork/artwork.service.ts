import { Inject, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { Species, SpeciesReference } from '../../../domain/src/index.ts';
import { CatalogService } from '../catalog/catalog.service.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { ArtworkSource } from './artwork-source.ts';

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

@Injectable()
export class ArtworkService {
  private readonly cache: LRUCache<string, Buffer, { species: Species; size: number }>;

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly source: ArtworkSource,
    private readonly catalogService: CatalogService,
  ) {
    this.cache = new LRUCache({
      maxSize: config.ARTWORK_CACHE_BYTES,
      sizeCalculation: image => image.length,
      fetchMethod: (_key, _staleImage, { context }) =>
        this.renderImage(context.species, context.size),
    });
  }

  /** Returns a square PNG of `size` pixels, without the transparent margins of the source. */
  async getImage(reference: SpeciesReference, size: number): Promise<Buffer> {
    const key = `${reference.speciesId}/${reference.form}`;
    const species = (await this.catalogService.getCatalog()).findSpecies(reference);
    const image =
      species && (await this.cache.fetch(`${key}/${size}`, { context: { species, size } }));
    if (!image) {
      throw new ApiError('not_found', `No artwork exists for ${key}.`);
    }
    return image;
  }

  private async renderImage(species: Species, size: number): Promise<Buffer | undefined> {
    const image = await this.source.findImage(species);
    if (!image) {
      return undefined;
    }
    const kernel = image.isPixelArt ? 'nearest' : 'lanczos3';
    return sharp(image.data)
      .trim({ background: TRANSPARENT })
      .resize(size, size, { fit: 'contain', background: TRANSPARENT, kernel })
      .png({ palette: true, effort: 1 })
      .toBuffer();
  }
}
