const { writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** Writes `source` beside MainApplication, in the app's package. */
module.exports = (config, { name, source }) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot } = mod.modRequest;
      const folder = dirname(
        AndroidConfig.Paths.getProjectFilePath(projectRoot, 'MainApplication'),
      );
      writeFileSync(join(folder, `${name}.kt`), `package ${mod.android.package}\n${source}`);
      return mod;
    },
  ]);
