import type {SessionScope} from '../session/scope';
import {unwrap, wrap} from '../storage/envelope';
import {keyPrefix} from '../storage/mirror';
import type {Catalogue, CatalogueSync} from './catalogueSlice';
import type {Chunk} from './chunks';

/** Raise it when a cached product's shape or its search text changes. */
const FORMAT = 1;

/** Written after the chunks, so that its cursor never runs ahead of them. */
interface Head {
  chunks: number;
  sync: CatalogueSync;
}

export interface StoredCatalogue {
  /** What is damaged is left out, along with the cursor, so that it is fetched again. */
  read(): Promise<Catalogue>;
  /** Writes what changed since the last call. */
  write(catalogue: Catalogue): Promise<void>;
  erase(): Promise<void>;
}

/**
 * Shelves are read whole before the first screen, and a catalogue can be tens of
 * megabytes. So it has keys of its own, and is read and written a chunk at a time.
 */
export function openStoredCatalogue({
  services,
  session,
  isActive,
}: SessionScope): StoredCatalogue {
  const storage = services.cacheStorage;
  const prefix = `catalogue/${keyPrefix(session)}`;
  const headKey = `${prefix}head`;
  let stored: Chunk[] = [];

  const get = async (key: string): Promise<unknown> =>
    unwrap(await storage.getItem(key).catch(() => null), FORMAT);

  async function put(key: string, value: Head | Chunk): Promise<void> {
    if (isActive()) {
      await storage.setItem(key, wrap(value, FORMAT));
    }
  }

  async function read(): Promise<Catalogue> {
    const head = (await get(headKey)) as Head | undefined;
    let sync = head?.sync ?? {};
    for (let index = 0; index < (head?.chunks ?? 0) && isActive(); index++) {
      const chunk = await get(prefix + index);
      stored.push(Array.isArray(chunk) ? chunk : []);
      sync = Array.isArray(chunk) ? sync : {};
    }
    return {chunks: [...stored], sync};
  }

  async function write({chunks, sync}: Catalogue): Promise<void> {
    if (chunks.length < stored.length) {
      await erase();
    }
    for (const [index, chunk] of chunks.entries()) {
      if (chunk !== stored[index]) {
        await put(prefix + index, chunk);
        stored[index] = chunk;
      }
    }
    await put(headKey, {chunks: chunks.length, sync});
  }

  async function erase(): Promise<void> {
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key.startsWith(prefix)));
    stored = [];
  }

  return {read, write, erase};
}
