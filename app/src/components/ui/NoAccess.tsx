import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {EmptyState} from './EmptyState';

/** For a screen that was opened from a link, or whose permission was taken away. */
export function NoAccess(): ReactElement {
  return (
    <EmptyState
      icon={Lock}
      tone="grey"
      title="No access"
      hint="Your account may not open this. Ask the office if you need to."
    />
  );
}
