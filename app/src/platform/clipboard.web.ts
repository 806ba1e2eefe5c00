import {Clipboard} from 'react-native';

export async function copyText(text: string): Promise<void> {
  // A demo opened over the local network has no `navigator.clipboard`.
  if (window.isSecureContext) {
    await navigator.clipboard.writeText(text);
  } else {
    Clipboard.setString(text);
  }
}
