import {copyText} from '../../platform/clipboard';
import {showToast} from '../ui/Toasts';

export function copyAndTell(text: string): Promise<void> {
  return copyText(text).then(
    () => showToast({level: 'success', title: 'Copied', detail: text}),
    () => showToast({level: 'error', title: 'Could not copy', detail: text}),
  );
}
