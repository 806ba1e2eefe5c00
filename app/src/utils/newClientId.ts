const randomHex = (length: number): string =>
  Array.from({length}, () => Math.floor(Math.random() * 16).toString(16)).join(
    '',
  );

/** A version 7 UUID. It must be unique, not secret, and Hermes has no `crypto`. */
export function newClientId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return [
    time.slice(0, 8),
    time.slice(8),
    `7${randomHex(3)}`,
    `8${randomHex(3)}`,
    randomHex(12),
  ].join('-');
}
