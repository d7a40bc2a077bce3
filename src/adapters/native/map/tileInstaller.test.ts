import { zipSync } from 'fflate';
import { Platform } from 'react-native';

import manifest from '@assets/map/manifest.json';

import { findInstalledTiles, installTiles } from './tileInstaller';

/** File contents by URI. A directory exists while it holds a file. */
const mockFiles = new Map();
const mockWrite = jest.fn();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.path = parts.map((part) => part.path ?? part).join('/');
      this.name = this.path.split('/').at(-1);
    }
  }
  class File extends Entry {
    bytes = async () => mockFiles.get(this.path);
    create = () => mockFiles.set(this.path, new Uint8Array());
    write = (bytes) => mockWrite(this.path, bytes);
  }
  class Directory extends Entry {
    uri = `${this.path}/`;
    listPaths = () => [...mockFiles.keys()].filter((path) => path.startsWith(this.uri));
    get exists() {
      return this.listPaths().length > 0;
    }
    list = () =>
      this.listPaths().map(
        (path) => new Directory(this, path.slice(this.uri.length).split('/')[0]),
      );
    delete = () => this.listPaths().forEach((path) => mockFiles.delete(path));
    rename = (name) =>
      this.listPaths().forEach((path) => {
        mockFiles.set(path.replace(this.name, name), mockFiles.get(path));
        mockFiles.delete(path);
      });
  }
  return { File, Directory, Paths: { bundle: 'bundle:', document: 'file:///documents' } };
});

const TILES = { '6/54/24': Uint8Array.of(1, 2), '7/109/49': Uint8Array.of(3) };
const LIGHT_URI = `file:///documents/map-tiles/${manifest.version}/light`;

function failSecondWrite() {
  mockWrite
    .mockImplementationOnce((path, bytes) => mockFiles.set(path, bytes))
    .mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockFiles.clear();
  mockFiles.set('bundle:/map-tiles/light.zip', zipSync(TILES, { level: 0 }));
  mockWrite.mockReset().mockImplementation((path, bytes) => mockFiles.set(path, bytes));
});

test('iOS reads the tiles from the app bundle', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(findInstalledTiles('dark')).toBe('bundle:/map-tiles/dark');
});

test('Android unpacks the archive into {z}/{x}/{y} files', async () => {
  await expect(installTiles('light')).resolves.toBe(LIGHT_URI);

  expect(mockFiles.get(`${LIGHT_URI}/6/54/24`)).toEqual(TILES['6/54/24']);
});

test('installed tiles are not unpacked again', async () => {
  await installTiles('light');
  await installTiles('light');

  expect(mockWrite).toHaveBeenCalledTimes(2);
});

test('concurrent calls share one installation', async () => {
  await Promise.all([installTiles('light'), installTiles('light')]);

  expect(mockWrite).toHaveBeenCalledTimes(2);
});

test('an interrupted installation does not count as installed', async () => {
  failSecondWrite();

  await expect(installTiles('light')).rejects.toThrow('No space left');

  expect(findInstalledTiles('light')).toBeUndefined();
});

test('the next call completes an interrupted installation', async () => {
  failSecondWrite();
  await installTiles('light').catch(() => undefined);

  await installTiles('light');

  expect(mockFiles.get(`${LIGHT_URI}/7/109/49`)).toEqual(TILES['7/109/49']);
});

test('deletes the tiles of other versions and keeps the other theme', async () => {
  const previousTile = 'file:///documents/map-tiles/previous/light/6/54/24';
  const darkTile = `file:///documents/map-tiles/${manifest.version}/dark/6/54/24`;
  mockFiles.set(previousTile, Uint8Array.of(9)).set(darkTile, Uint8Array.of(9));

  await installTiles('light');

  expect([mockFiles.has(previousTile), mockFiles.has(darkTile)]).toEqual([false, true]);
});
