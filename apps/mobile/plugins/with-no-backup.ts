import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** The clip compressor's MP3 library asks for backups in its manifest, and Gradle fails unless told that ours wins. */
const withNoBackup: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(project.modResults);
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const replaced = new Set(attributes['tools:replace']?.split(',')).add('android:allowBackup');
    attributes['tools:replace'] = [...replaced].join(',');
    return project;
  });

export default withNoBackup;
