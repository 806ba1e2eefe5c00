/** A browser's Back follows its own history. */
export function useBackButton(): void {}
