// Everything that can be checked of the phone apps without Apple's or Google's SDK.
// `npm run check:phones -- projects` or `-- bundles` runs one half.
import { checkAndroid } from './check-phones/android.mjs';
import { checkBundles } from './check-phones/bundles.mjs';
import { checkIos } from './check-phones/ios.mjs';
import { checkLinking } from './check-phones/linking.mjs';
import { prebuild } from './check-phones/workspace.mjs';

const HALVES = {
  projects() {
    prebuild();
    checkAndroid(checkLinking('android'));
    checkLinking('ios');
    checkIos();
  },
  bundles: checkBundles,
};

const asked = process.argv.slice(2);
if (!asked.every((name) => Object.hasOwn(HALVES, name))) {
  console.error('Usage: npm run check:phones [-- projects | bundles]');
  process.exit(2);
}
for (const name of asked.length > 0 ? asked : Object.keys(HALVES)) HALVES[name]();
