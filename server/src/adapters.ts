import type { ValueProvider } from '@nestjs/common';
import { ArtworkSource, DirectoryArtworkSource } from './artwork/artwork-source.ts';
import { Clock } from './clock/clock.ts';
import type { Config } from './config/config.ts';
import { createStoreVerifiers } from './purchases/create-store-verifiers.ts';
import { STORE_VERIFIERS, type StoreVerifiers } from './purchases/store-verifier.ts';

/** What an entry point passes in. Production and development differ only in these and `Config`. */
export interface Adapters {
  artworkSource: ArtworkSource;
  clock: Clock;
  storeVerifiers: StoreVerifiers;
}

export function createProductionAdapters(config: Config): Adapters {
  return {
    artworkSource: new DirectoryArtworkSource(config.ARTWORK_DIRECTORY),
    clock: new Clock(),
    storeVerifiers: createStoreVerifiers(config),
  };
}

export function createAdapterProviders(adapters: Adapters): ValueProvider[] {
  return [
    { provide: ArtworkSource, useValue: adapters.artworkSource },
    { provide: Clock, useValue: adapters.clock },
    { provide: STORE_VERIFIERS, useValue: adapters.storeVerifiers },
  ];
}
