const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes `files`, whose keys are paths under `android/app/src`.
 * @type {import('expo/config-plugins').ConfigPlugin<Record<string, string>>}
 */
module.exports = (config, files) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const [relativePath, content] of Object.entries(files)) {
        const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
      }
      return modConfig;
    },
  ]);
