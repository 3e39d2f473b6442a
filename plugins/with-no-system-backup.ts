import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((name) => [name, `device_${name}`]);
const EXCLUDE_ALL = [...DOMAINS, 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** The key never leaves the phone, so a library that the system copied to another could not be opened. */
const withNoSystemBackup: ConfigPlugin = (config) => withNoICloudBackup(withNoDeviceTransfer(config));

export default withNoSystemBackup;

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. */
const withNoDeviceTransfer: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);
};

/** File operations can reset the mark, so it is set at each launch. The app group holds waiting shares. */
const withNoICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const [group] = config.ios?.entitlements?.['com.apple.security.application-groups'] as string[];
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `    let privateFolders: [URL?] = [
      FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first,
      FileManager.default.urls(for: .libraryDirectory, in: .userDomainMask).first,
      FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${group}"),
    ]
    for var folder in privateFolders.compactMap({ $0 }) {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }`,
      anchor: /= ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-system-backup',
      comment: '//',
    }).contents;
    return mod;
  });
