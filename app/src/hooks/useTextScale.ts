import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {ownTextScale} from '../platform/textScale';

/** How far text may grow here. Pinned bars lower it, to leave room for the content. */
export const TextScaleLimit = createContext(3);

export const PINNED_TEXT_SCALE = 1.2;

/** How much larger than designed the user's text is. */
export function useTextScale(): number {
  return Math.min(
    useWindowDimensions().fontScale * ownTextScale,
    useContext(TextScaleLimit),
  );
}

const WIDEST_COLUMN = 480;

/** The screen's width less `taken`, in units that shrink as the user's text grows. */
export function useTextRoom(taken = 0): number {
  return (
    (Math.min(useWindowDimensions().width, WIDEST_COLUMN) - taken) /
    useTextScale()
  );
}

/** Whether things that stand side by side should stack. */
export function useCramped(): boolean {
  return useTextRoom() < 270;
}
