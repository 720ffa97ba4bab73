import { Directory, Paths } from 'expo-file-system';

/** Returns the cache directory `name`, emptied of whatever its last use left there. */
export function resetCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}
