import {useRef} from 'react';

/** How long a code must be out of view before it counts as a new scan. */
const forgetAfterMs = 2000;

/**
 * A camera reads a code in every frame. This passes it on once, and passes on
 * only one of several codes that come into view together.
 */
export function useNewCodes(
  onCode: (code: string) => void,
): (codes: string[]) => void {
  const lastSeen = useRef(new Map<string, number>()).current;

  return codes => {
    const now = Date.now();
    const fresh = codes.find(
      code => now - (lastSeen.get(code) ?? -Infinity) > forgetAfterMs,
    );
    codes.forEach(code => lastSeen.set(code, now));
    if (fresh) {
      onCode(fresh);
    }
  };
}
