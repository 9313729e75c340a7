const { withInfoPlist } = require('expo/config-plugins');

/** Removes the `fetch` mode that expo-task-manager adds. The import runs under `processing`. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
