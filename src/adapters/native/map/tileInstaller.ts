import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { Platform } from 'react-native';

import manifest from '@assets/map/manifest.json';

import type { ColorScheme } from '@/themes/palettes';

/** Equals `DIRECTORY_NAME` in plugins/withMapTiles.js. */
const DIRECTORY_NAME = 'map-tiles';
const PARTIAL_SUFFIX = '.partial';
/** `File.write` is synchronous, so the JavaScript thread is released between batches. */
const TILES_PER_BATCH = 24;

const runningInstalls = new Map<ColorScheme, Promise<string>>();

function getTileDirectory(colorScheme: ColorScheme): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.bundle, DIRECTORY_NAME, colorScheme)
    : new Directory(Paths.document, DIRECTORY_NAME, manifest.version, colorScheme);
}

/** `UrlTile` appends its own slash. */
function getUri(directory: Directory): string {
  return directory.uri.replace(/\/$/, '');
}

/** Returns the `file://` URI of the directory with `{z}/{x}/{y}`, if the tiles are in place. */
export function findInstalledTiles(colorScheme: ColorScheme): string | undefined {
  const directory = getTileDirectory(colorScheme);
  return Platform.OS === 'ios' || directory.exists ? getUri(directory) : undefined;
}

function deleteOtherVersions(): void {
  const root = new Directory(Paths.document, DIRECTORY_NAME);
  for (const entry of root.exists ? root.list() : []) {
    if (entry.name !== manifest.version) {
      entry.delete();
    }
  }
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function unpackTiles(colorScheme: ColorScheme): Promise<string> {
  const archive = await new File(Paths.bundle, DIRECTORY_NAME, `${colorScheme}.zip`).bytes();
  const entries = Object.entries(unzipSync(archive));
  deleteOtherVersions();

  // The final name appears only through the rename, so an interrupted install is never read.
  const partialDirectory = new Directory(
    Paths.document,
    DIRECTORY_NAME,
    manifest.version,
    colorScheme + PARTIAL_SUFFIX,
  );
  for (const [index, [tilePath, bytes]] of entries.entries()) {
    const file = new File(partialDirectory, ...tilePath.split('/'));
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    if ((index + 1) % TILES_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
  }
  partialDirectory.rename(colorScheme);
  return getUri(getTileDirectory(colorScheme));
}

/**
 * Resolves to the same URI as `findInstalledTiles`. `UrlTile` cannot read APK assets, so on Android
 * this unpacks the theme's archive, once per tile version.
 */
export async function installTiles(colorScheme: ColorScheme): Promise<string> {
  const installedUri = findInstalledTiles(colorScheme);
  if (installedUri !== undefined) {
    return installedUri;
  }
  const install =
    runningInstalls.get(colorScheme) ??
    unpackTiles(colorScheme).finally(() => runningInstalls.delete(colorScheme));
  runningInstalls.set(colorScheme, install);
  return install;
}
