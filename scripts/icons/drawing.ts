import {palette} from '../../app/src/constants/theme';

/**
 * A parcel with a tick, on Android's 108-unit icon grid and inside its 66-unit
 * safe circle. One path whose holes let the ground show, so it also serves as
 * a themed icon.
 */
const parcel = [
  // The two flaps, with the tape between them
  'M40.5,33H52V43H33.5L38,34.5Q38.8,33 40.5,33Z',
  'M67.5,33H56V43H74.5L70,34.5Q69.2,33 67.5,33Z',
  // The box
  'M33,46H75V71Q75,75 71,75H37Q33,75 33,71Z',
  // The tick
  'M42.6,60.6L45.8,57.4L51.2,62.8L62.2,51.8L65.4,55L51.2,69.2Z',
].join('');

const cornerRadii = {square: 0, rounded: 16, round: 36};
export type Shape = keyof typeof cornerRadii;

/** The part of the grid that a launcher shows. */
export function iconSvg(shape: Shape): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadii[shape]}" fill="${palette.brand}"/>
  <path d="${parcel}" fill="${palette.ink}" fill-rule="evenodd"/>
</svg>
`;
}

export const androidForeground = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="${palette.ink}"
        android:fillType="evenOdd"
        android:pathData="${parcel}" />
</vector>
`;
