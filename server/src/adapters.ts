import type { ValueProvider } from '@nestjs/common';
import { ArtworkSource, DirectoryArtworkSource } from './artwork/artwork-source.ts';
import { Clock } from './clock/clock.ts';
import type { Config } from './config/config.ts';

/** What an entry point passes in. Production and development differ only in these and `Config`. */
export interface Adapters {
  artworkSource: ArtworkSource;
  clock: Clock;
}

export function createProductionAdapters(config: Config): Adapters {
  return {
    artworkSource: new DirectoryArtworkSource(config.ARTWORK_DIRECTORY),
    clock: new Clock(),
  };
}

export function createAdapterProviders(adapters: Adapters): ValueProvider[] {
  return [
    { provide: ArtworkSource, useValue: adapters.artworkSource },
    { provide: Clock, useValue: adapters.clock },
  ];
}
