import { Camera } from 'expo-camera';

export type CameraAccess = 'granted' | 'denied' | 'no-camera';

/** Without `mayAsk`, this only looks: on Android, the question itself sends the app to the background. */
export async function prepareCamera(mayAsk: boolean): Promise<CameraAccess> {
  const { granted } = await (mayAsk
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  return granted ? 'granted' : 'denied';
}
