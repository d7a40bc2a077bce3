const { mkdirSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { unzipSync } = require('fflate');

const THEMES = ['light', 'dark'];

/**
 * @param {string} projectRoot
 * @param {string} theme
 * @returns {string}
 */
function getArchivePath(projectRoot, theme) {
  return path.join(projectRoot, 'assets', 'map', `${theme}.zip`);
}

/**
 * Replaces `outputDirectory` with the tiles of both themes, as `{theme}/{z}/{x}/{y}{extension}`.
 * @param {string} projectRoot
 * @param {string} outputDirectory
 * @param {string} [extension]
 */
function unpackTileArchives(projectRoot, outputDirectory, extension = '') {
  rmSync(outputDirectory, { recursive: true, force: true });
  for (const theme of THEMES) {
    const entries = unzipSync(readFileSync(getArchivePath(projectRoot, theme)));
    for (const [tilePath, bytes] of Object.entries(entries)) {
      const filePath = path.join(outputDirectory, theme, tilePath + extension);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, bytes);
    }
  }
}

module.exports = { THEMES, getArchivePath, unpackTileArchives };
