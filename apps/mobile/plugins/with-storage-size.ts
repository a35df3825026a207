import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Android's default is 6 MB in all, and each 12 hours of driving that wait for a signal take over 2. */
const STORAGE_MB = 200;

const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return project;
  });

export default withStorageSize;
