import {Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

export const deviceOs = Platform.OS as 'android' | 'ios' | 'web';

/** The system and its version, such as "Android 15". */
export function devicePlatform(): string {
  return `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`;
}
