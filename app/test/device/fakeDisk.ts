/** Stands in for @dr.pogodin/react-native-fs, as strict as its strictest platform. */
export function fakeDisk() {
  const disk = new Map();
  const within = path =>
    [...disk.keys()].filter(
      name => name === path || name.startsWith(`${path}/`),
    );
  const mustBe = (isSo, code) => {
    if (!isSo) {
      throw new Error(code);
    }
  };

  return {
    disk,
    CachesDirectoryPath: '/cache',
    downloadFile: jest.fn(),
    mkdir: async () => {},
    exists: async path => within(path).length > 0,
    writeFile: async (path, text) => disk.set(path, text),
    async unlink(path) {
      mustBe(within(path).length > 0, 'ENOENT');
      within(path).forEach(name => disk.delete(name));
    },
    async moveFile(from, to) {
      mustBe(disk.has(from), 'ENOENT');
      mustBe(!disk.has(to), 'EEXIST');
      disk.set(to, disk.get(from));
      disk.delete(from);
    },
  };
}
