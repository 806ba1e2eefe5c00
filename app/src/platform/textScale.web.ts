/** Pixel sizes ignore the browser's font size setting, so the app applies it. */
export const ownTextScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
