import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

/** Shows the system's prompt only while the user has not refused for good. */
export async function requestCameraPermission(): Promise<
  'granted' | 'denied' | 'unavailable'
> {
  const result = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  return result === RESULTS.GRANTED || result === RESULTS.UNAVAILABLE
    ? result
    : 'denied';
}
