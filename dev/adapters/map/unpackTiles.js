const { existsSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { version } = require('../../../assets/map/manifest.json');
const { unpackTileArchives } = require('../../../plugins/tileArchives');

/**
 * Unpacks the tiles into `public/tiles`, which Expo serves and exports, once per tile version.
 * @param {string} previewRoot
 */
function unpackTiles(previewRoot) {
  const outputDirectory = path.join(previewRoot, 'public', 'tiles');
  const completionMarker = path.join(outputDirectory, `${version}.txt`);
  if (!existsSync(completionMarker)) {
    unpackTileArchives(path.dirname(previewRoot), outputDirectory, '.webp');
    writeFileSync(completionMarker, '');
  }
}

module.exports = { unpackTiles };
