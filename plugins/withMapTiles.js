const { copyFileSync, mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const { THEMES, getArchivePath, unpackTileArchives } = require('./tileArchives');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

/** Equals `DIRECTORY_NAME` in src/adapters/native/map/tileInstaller.ts. */
const DIRECTORY_NAME = 'map-tiles';

const BACKUP_EXCLUSION = `<exclude domain="file" path="${DIRECTORY_NAME}" />`;

/** By manifest attribute: Android 12 replaced the first with the second. */
const BACKUP_RULES = {
  fullBackupContent: {
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${BACKUP_EXCLUSION}</full-backup-content>`,
  },
  dataExtractionRules: {
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${BACKUP_EXCLUSION}</cloud-backup></data-extraction-rules>`,
  },
};

/**
 * iOS reads the tiles in place, so they go into the app bundle unpacked.
 * @type {ConfigPlugin}
 */
const withIosTiles = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const project = modConfig.modResults;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const filepath = `${projectName}/${DIRECTORY_NAME}`;
    unpackTileArchives(projectRoot, path.join(platformProjectRoot, filepath));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: projectName,
      project,
      isBuildFile: true,
    });
    // Xcode copies a folder reference with its subdirectories.
    const fileReference = project.hasFile(filepath);
    fileReference.lastKnownFileType = 'folder';
    delete fileReference.explicitFileType;
    return modConfig;
  });

/**
 * Android gets the archives, which the app unpacks on first use.
 * @type {ConfigPlugin}
 */
const withAndroidTiles = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const assetDirectory = path.join(platformProjectRoot, 'app/src/main/assets', DIRECTORY_NAME);
      mkdirSync(assetDirectory, { recursive: true });
      for (const theme of THEMES) {
        copyFileSync(getArchivePath(projectRoot, theme), path.join(assetDirectory, `${theme}.zip`));
      }
      return modConfig;
    },
  ]);

/**
 * Auto Backup skips an app with over 25 MB of files, so unpacked tiles would cost users the backup
 * of their courses.
 * @type {ConfigPlugin}
 */
const withAndroidBackupRules = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    for (const [attribute, { resourceName, xml }] of Object.entries(BACKUP_RULES)) {
      application.$[`android:${attribute}`] = `@xml/${resourceName}`;
      if (!modConfig.modRequest.introspect) {
        mkdirSync(directory, { recursive: true });
        writeFileSync(path.join(directory, `${resourceName}.xml`), `${xml}\n`);
      }
    }
    return modConfig;
  });

/** @type {ConfigPlugin} */
module.exports = (config) =>
  withPlugins(config, [withIosTiles, withAndroidTiles, withAndroidBackupRules]);
