import {hash, verify} from '@node-rs/argon2';

/** Argon2id, the library's default algorithm, at OWASP's recommended cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, {memoryCost: 19_456, timeCost: 2, parallelism: 1});
}

/** Takes as long with no stored hash, so that timing does not tell which usernames exist. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(stored, password);
}
