/** The scale that the app must apply itself. A phone scales text on its own. */
export const ownTextScale: number = 1;
