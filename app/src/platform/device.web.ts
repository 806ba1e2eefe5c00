export const deviceOs = 'web';

export function devicePlatform(): string {
  return 'Web';
}
