// expo-camera's permission. A test plays the camera itself, through its view's `onBarcodeScanned`.
import { phoneState } from '../support/phone';

export const camera = phoneState(() => ({ isAllowed: true, timesAsked: 0 }));

export default {
  getCameraPermissionsAsync: async () => ({ granted: camera.isAllowed }),

  async requestCameraPermissionsAsync() {
    camera.timesAsked++;
    return { granted: camera.isAllowed };
  },
};
