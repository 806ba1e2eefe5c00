/** Opens beside the app, never in its place. Rejects when that is blocked. */
export async function openLink(url: string): Promise<void> {
  // With the `noopener` feature, success and failure would both return null.
  const opened = window.open(url, '_blank');
  if (!opened) {
    throw new Error('The browser blocked the link');
  }
  opened.opener = null;
}
