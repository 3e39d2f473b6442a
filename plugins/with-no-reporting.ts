import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const REMOVED_SERVICES = [
  // Without it, the uploader behind ML Kit's usage reports finds no backend and drops them.
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  // Has Play services download a photo picker. The system's own pickers serve instead.
  'com.google.android.gms.metadata.ModuleDependencies',
];

// Has Play services download Google's own scanner screen, which the app never opens.
const REMOVED_META_DATA = ['com.google.mlkit.vision.DEPENDENCIES'];

/** Keeps the barcode reader and the web view on Android from contacting Google. */
const withNoReporting: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    application.service = removeWhenMerging(REMOVED_SERVICES, application.service);
    application['meta-data'] = removeWhenMerging(REMOVED_META_DATA, application['meta-data']);
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    return mod;
  });

export default withNoReporting;

interface Entry {
  $: { 'android:name': string };
}

/** The entries come from the libraries' manifests, so only Gradle's merger can take them out. */
function removeWhenMerging(names: string[], entries: Entry[] = []): Entry[] {
  return [
    ...entries.filter(({ $ }) => !names.includes($['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}
