const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies `plugins/android/<fileName>` to a directory under `android/app/src/main`. */
module.exports = function withAndroidFile(config, { fileName, directory }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const template = await readFile(path.join(__dirname, 'android', fileName), 'utf8');
      const content = template.replace('__PACKAGE__', modConfig.android.package);
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main',
        directory,
      );
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, fileName), content);
      return modConfig;
    },
  ]);
};
