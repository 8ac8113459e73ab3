import { Directory, Paths } from 'expo-file-system';

function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

/** Holds shared files, which the operating system may evict. */
export function ensureExportDirectory(): Directory {
  return ensureDirectory(Paths.cache, 'exports');
}

/** Holds downloaded images, which an offline export needs. */
export function ensureImageDirectory(): Directory {
  return ensureDirectory(Paths.document, 'images');
}
