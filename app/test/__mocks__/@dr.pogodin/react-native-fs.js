/** The phone's storage: entries by path, where a folder is one with no content. */
const disk = {entries: new Map(), full: false};

beforeEach(() => {
  disk.entries.clear();
  disk.full = false;
});

const parentOf = path => path.slice(0, path.lastIndexOf('/'));

function entryAt(path) {
  if (!disk.entries.has(path) && !['/caches', '/tmp'].includes(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return disk.entries.get(path);
}

function put(path, content) {
  entryAt(parentOf(path));
  disk.entries.set(path, {content, mtime: new Date(Date.now())});
}

/** A bundled font reads as its own path. */
const bundled = folder => async (path, encoding) => {
  if (!new RegExp(`^${folder}/PublicSans-\\w+\\.ttf$`).test(path)) {
    entryAt(path);
  }
  return require('node:buffer').Buffer.from(path).toString(encoding);
};

module.exports = {
  disk,
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/tmp',
  MainBundlePath: '/bundle',
  readFile: bundled('/bundle'),
  readFileAssets: bundled('fonts'),
  getFSInfo: async () => ({freeSpace: disk.full ? 4096 : 8e9}),
  mkdir: async path => put(path),
  async writeFile(path, content) {
    if (disk.full) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    put(path, content);
  },
  async moveFile(from, to) {
    put(to, entryAt(from).content);
    disk.entries.delete(from);
  },
  readDir: async folder =>
    [...disk.entries]
      .filter(([path]) => parentOf(path) === folder)
      .map(([path, {mtime}]) => ({path, mtime, name: path.split('/').pop()})),
  async unlink(target) {
    entryAt(target);
    [...disk.entries.keys()]
      .filter(path => `${path}/`.startsWith(`${target}/`))
      .forEach(path => disk.entries.delete(path));
  },
};
