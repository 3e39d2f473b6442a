import { CodeGenerator, type ConfigPlugin, withAppDelegate, withMainApplication } from 'expo/config-plugins';

const TAG = 'no-http-cache';
const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';

// The builder that takes no Context has no cache.
const KOTLIN = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder().build()
    }`;

const SWIFT = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)';

/** Both systems would keep fetched pages and their addresses on disk, unencrypted. */
const withNoHttpCache: ConfigPlugin = (config) => {
  config = withMainApplication(config, (mod) => {
    mod.modResults.contents = insertBefore(/loadReactNative\(this\)/, KOTLIN, mod.modResults.contents);
    return mod;
  });
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertBefore(/= ReactNativeDelegate\(\)/, SWIFT, mod.modResults.contents);
    return mod;
  });
};

export default withNoHttpCache;

function insertBefore(anchor: RegExp, newSrc: string, src: string): string {
  return CodeGenerator.mergeContents({ src, newSrc, anchor, offset: 0, tag: TAG, comment: '//' }).contents;
}
