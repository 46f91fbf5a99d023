import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Species } from '../../../domain/src/index.ts';

export interface SourceImage {
  data: Buffer;
  isPixelArt: boolean;
}

export abstract class ArtworkSource {
  abstract findImage(species: Species): Promise<SourceImage | undefined>;
}

export async function readOptionalFile(filePath: string): Promise<Buffer | undefined> {
  try {
    return await readFile(filePath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}

/** Reads `<directory>/<speciesId>/<form>.png`. Without a directory there is no artwork. */
export class DirectoryArtworkSource implements ArtworkSource {
  constructor(private readonly directory: string | undefined) {}

  async findImage(species: Species): Promise<SourceImage | undefined> {
    if (this.directory === undefined) {
      return undefined;
    }
    const data = await readOptionalFile(
      path.join(this.directory, species.id, `${species.form}.png`),
    );
    return data && { data, isPixelArt: false };
  }
}
