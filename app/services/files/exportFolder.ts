import {
  CachesDirectoryPath,
  getFSInfo,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {FileFailure} from './FileFailure';

/** Starts the name of each export's folder, and of each draft that the converter writes. */
export const EXPORT_PREFIX = 'report-export-';

/** The app that was given a file may not read it until it is next online. */
const KEPT_MS = 24 * 3600_000;
const NEARLY_FULL_BYTES = 20_000_000;

export async function deleteExportsBefore(time: number): Promise<void> {
  // On Android these are one folder.
  for (const folder of new Set([CachesDirectoryPath, TemporaryDirectoryPath])) {
    const old = (await readDir(folder)).filter(
      ({name, mtime}) => name.startsWith(EXPORT_PREFIX) && Number(mtime) < time,
    );
    await Promise.all(old.map(({path}) => unlink(path)));
  }
}

/** iOS's converter reports success when it could not write, so the disk is asked too. */
const isDiskFull = async (error: unknown): Promise<boolean> =>
  String(error).includes('ENOSPC') ||
  (await getFSInfo()).freeSpace < NEARLY_FULL_BYTES;

/**
 * Has `write` fill a file of this name, and returns its path. It is in the cache,
 * the one private place that Android's file provider shares, and in a folder of its
 * own, so that a second export never replaces one that is still being sent.
 */
export async function storeExport(
  name: string,
  write: (path: string) => Promise<void>,
): Promise<string> {
  // A file that cannot be cleared away is no reason to refuse a new one.
  await deleteExportsBefore(Date.now() - KEPT_MS).catch(() => {});
  const folder = `${CachesDirectoryPath}/${EXPORT_PREFIX}${Date.now()}`;
  const path = `${folder}/${name}`;
  try {
    await mkdir(folder);
    await write(path);
    return path;
  } catch (error) {
    throw (await isDiskFull(error)) ? new FileFailure('full') : error;
  }
}
