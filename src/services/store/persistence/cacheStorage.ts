/**
 * Stores the cache by copy-on-write: new chunks first, then the manifest that names them and holds
 * the pull cursor. A kill at any point leaves either the old cache or the new one.
 */
import { z } from 'zod';

import type { Services } from '../../device/services';
import { createEmptyCache, type Cache } from '../cacheSlice';
import { createContentTables, createIndexTables, type ContentTables } from '../tables';
import {
  chunkReferenceSchema,
  readChunks,
  writeChunks,
  type Chunk,
  type ChunkReference,
  type TablesByKind,
} from './chunks';
import { createDocumentStorage } from './documentStorage';

const MANIFEST_KEY = 'manifest';

const manifestSchema = z.object({
  revision: z.number().nullable(),
  index: z.array(chunkReferenceSchema),
  /** Most recently opened first. */
  projects: z.array(z.object({ id: z.string(), chunks: z.array(chunkReferenceSchema) })),
});
type Manifest = z.infer<typeof manifestSchema>;

/** Its methods must not run concurrently. */
export interface CacheStorage {
  /** Reads the index only. An unreadable cache comes back empty, and is pulled again. */
  readCache: () => Promise<Cache>;
  readProject: (projectId: string) => Promise<ContentTables | null>;
  writeCache: (cache: Cache) => Promise<void>;
  /** Returns the length of the project's stored JSON. */
  getProjectLength: (projectId: string) => number;
}

function toReferences(chunks: Chunk[]): ChunkReference[] {
  return chunks.map(({ key, kind, length }) => ({ key, kind, length }));
}

export function createCacheStorage(
  { storage, createId }: Pick<Services, 'storage' | 'createId'>,
  prefix: string,
): CacheStorage {
  const documents = createDocumentStorage(storage, prefix);
  const writer = { documents, createKey: () => `chunk/${createId()}` };
  let manifest: Manifest = { revision: null, index: [], projects: [] };
  /** The chunks of `manifest` that are in memory, by key. */
  const loadedChunks = new Map<string, Chunk>();
  /** The stored references of tables that are unchanged since the last write. */
  const referencesByTables = new WeakMap<TablesByKind, ChunkReference[]>();

  function findReferences(projectId: string): ChunkReference[] | undefined {
    return manifest.projects.find(({ id }) => id === projectId)?.chunks;
  }

  async function readTables(references: ChunkReference[], tables: TablesByKind): Promise<boolean> {
    const chunks = await readChunks(documents, references, tables);
    for (const chunk of chunks ?? []) loadedChunks.set(chunk.key, chunk);
    return chunks !== null;
  }

  async function writeTables(
    tables: TablesByKind,
    storedReferences: ChunkReference[] = [],
  ): Promise<ChunkReference[]> {
    if (referencesByTables.get(tables) === storedReferences) return storedReferences;
    const storedChunks = storedReferences.flatMap(({ key }) => loadedChunks.get(key) ?? []);
    const chunks = await writeChunks(writer, tables, storedChunks);
    for (const chunk of chunks) loadedChunks.set(chunk.key, chunk);
    const references = toReferences(chunks);
    referencesByTables.set(tables, references);
    return references;
  }

  async function removeUnusedChunks(): Promise<void> {
    const references = [...manifest.index, ...manifest.projects.flatMap(({ chunks }) => chunks)];
    const usedKeys = new Set([MANIFEST_KEY, ...references.map(({ key }) => key)]);
    const unusedKeys = (await documents.listKeys()).filter((key) => !usedKeys.has(key));
    for (const key of unusedKeys) loadedChunks.delete(key);
    await documents.remove(unusedKeys);
  }

  async function writeManifest(newManifest: Manifest): Promise<void> {
    await documents.write(MANIFEST_KEY, newManifest);
    manifest = newManifest;
  }

  async function writeCache(cache: Cache): Promise<void> {
    // Evicted projects go first, because a full storage needs their space for the new chunks.
    const keptProjects = manifest.projects.filter(({ id }) => cache.cachedProjectIds.includes(id));
    if (keptProjects.length < manifest.projects.length) {
      await writeManifest({ ...manifest, projects: keptProjects });
      await removeUnusedChunks();
    }
    try {
      const index = await writeTables(cache.index, manifest.index);
      const projects: Manifest['projects'] = [];
      for (const id of cache.cachedProjectIds) {
        const contents = cache.contents[id];
        const chunks = contents
          ? await writeTables(contents, findReferences(id))
          : findReferences(id);
        if (chunks) projects.push({ id, chunks });
      }
      await writeManifest({ revision: cache.revision, index, projects });
    } finally {
      await removeUnusedChunks();
    }
  }

  return {
    async readCache() {
      const storedManifest = await documents.read(MANIFEST_KEY, manifestSchema);
      const index = createIndexTables();
      if (!storedManifest || !(await readTables(storedManifest.index, index))) {
        return createEmptyCache();
      }
      manifest = storedManifest;
      const cachedProjectIds = manifest.projects.map(({ id }) => id);
      return { revision: manifest.revision, index, contents: {}, cachedProjectIds };
    },
    async readProject(projectId) {
      const references = findReferences(projectId);
      const contents = createContentTables();
      return references && (await readTables(references, contents)) ? contents : null;
    },
    writeCache,
    getProjectLength: (projectId) =>
      (findReferences(projectId) ?? []).reduce((sum, { length }) => sum + length, 0),
  };
}
