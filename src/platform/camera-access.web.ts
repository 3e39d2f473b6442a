import { Camera, CameraView } from 'expo-camera';
import type * as Phone from './camera-access';

// Left to itself, the barcode reader that expo-camera uses would load its code from a CDN.
const OWN_COPY = { overrides: { locateFile: (name: string) => `/generated/${name}` } };

export const prepareCamera: typeof Phone.prepareCamera = async (mayAsk) => {
  if (!(await CameraView.isAvailableAsync())) return 'no-camera';
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule(OWN_COPY);
  const { granted } = await (mayAsk
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  return granted ? 'granted' : 'denied';
};
