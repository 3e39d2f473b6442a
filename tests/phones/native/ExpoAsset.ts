// expo-asset's native half in a release build, where the model is a file in the app on iOS and a named
// resource on Android.
import { copyFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Image } from 'react-native';
import { getAssetByID } from 'react-native/asset-registry';
import { folders, isIos, uriOf } from '../support/phone';

const MODEL = resolve('public/generated/meaning.model');
const MODEL_ID = 2;
const RESOURCE = 'public_generated_meaning';

/** Other tests go without the model, which takes seconds to load. */
export function bundleModel() {
  const describeOther = jest.mocked(getAssetByID).getMockImplementation()!;
  jest
    .mocked(getAssetByID)
    .mockImplementation((id) => (id === MODEL_ID ? { type: 'model', hash: 'abc' } : describeOther(id)));
  jest
    .mocked(Image.resolveAssetSource)
    .mockImplementation((id) => (id === MODEL_ID ? { uri: isIos ? uriOf(MODEL) : RESOURCE } : { uri: '' }));
}

export default {
  async downloadAsync(uri: string, hash: string, type: string) {
    if (uri !== RESOURCE) return uri;
    const copy = join(folders.cache, `ExponentAsset-${hash}.${type}`);
    copyFileSync(MODEL, copy);
    return uriOf(copy);
  },
};
