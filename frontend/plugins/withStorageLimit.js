const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage stops at 6 MB by default, which a few seasons of logs would fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return gradle;
  });
