import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

/**
 * Back would destroy an Android activity that a share had started, and expo-speech's engine with it for as
 * long as the process lives. This only sends the app to the background, as for a start from its icon.
 */
const withLastingActivity: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '      if (moveTaskToBack(true)) return',
      anchor: /override fun invokeDefaultOnBackPressed\(/,
      offset: 1,
      tag: 'lasting-activity',
      comment: '//',
    }).contents;
    return mod;
  });

export default withLastingActivity;
