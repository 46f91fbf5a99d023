import { createReadStream } from 'node:fs';
import { z } from 'zod';
import {
  type GameMasterTemplate,
  type NameTables,
  parseTranslations,
} from '../../../domain/src/gameMaster/index.ts';

/** Five times the size of GAME_MASTER.json in 2026. */
const MAX_SOURCE_BYTES = 100_000_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

// The result of the normalizer is validated in full, so only the outer shape is checked here.
const templatesSchema = z.array(z.object({ templateId: z.string(), data: z.looseObject({}) }));
const namesSchema = z.looseObject({ poke_1: z.string() }).catchall(z.string());

async function openStream(location: string): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//.test(location)) {
    return createReadStream(location);
  }
  const response = await fetch(location, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) {
    throw new Error(`The server replied with status ${response.status}.`);
  }
  return response.body;
}

async function readText(location: string): Promise<string> {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of await openStream(location)) {
    byteCount += chunk.length;
    if (byteCount > MAX_SOURCE_BYTES) {
      throw new Error(`The file exceeds ${MAX_SOURCE_BYTES} bytes.`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

async function readJson<Value>(location: string, schema: z.ZodType<Value>): Promise<Value> {
  try {
    return schema.parse(JSON.parse(await readText(location)));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError({ issues: error.issues.slice(0, 1) })
        : String(error);
    throw new Error(`Cannot read ${location}: ${reason}`, { cause: error });
  }
}

/** `location` is a path or an HTTP(S) URL. */
export function readGameMaster(location: string): Promise<GameMasterTemplate[]> {
  return readJson(location, templatesSchema);
}

/** `directory` is the path or URL of the locale files of pogo-translations. */
export async function readNames(directory: string): Promise<NameTables> {
  const readLocale = (name: string) =>
    readJson(`${directory.replace(/\/$/, '')}/${name}.json`, namesSchema);
  return parseTranslations({
    en: await readLocale('en'),
    es: await readLocale('es'),
    'pt-BR': await readLocale('pt-br'),
    ja: await readLocale('ja'),
  });
}
