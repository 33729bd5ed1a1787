const { AndroidConfig } = require('expo/config-plugins');

/** AsyncStorage refuses to write past 6 MB on Android, which a large library's tags exceed. */
module.exports =
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '64' }],
    'withStorageSize',
  );
