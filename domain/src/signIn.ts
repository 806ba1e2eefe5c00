export const COMPANY_CODE_PATTERN = /^[A-Za-z0-9]{4,12}$/;

export const LOCKOUT = {failures: 5, durationMs: 5 * 60_000} as const;

export const SIGN_IN_MESSAGES = {
  wrong_credentials: 'Wrong credentials',
  company_not_found: 'Company not found',
  account_disabled: 'Account disabled',
} as const;

/** What a sign-in form says beside a field, before it asks the server. */
export const SIGN_IN_HINTS = {
  noCode: 'Enter your company code',
  badCode: 'A company code has 4 to 12 letters or digits',
  noUsername: 'Enter your username',
  noPassword: 'Enter your password',
} as const;

export function lockoutMessage(remainingMs: number): string {
  const minutes = Math.max(1, Math.ceil(remainingMs / 60_000));
  return `Too many attempts. Sign-in is locked: try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;
}

export function normalizeCompanyCode(typed: string): string {
  return typed.trim().toUpperCase();
}

/** The Turkish İ and ı count as i, so that a name matches in any case on any keyboard. */
export function normalizeUsername(typed: string): string {
  return typed.trim().normalize('NFC').replace(/[İı]/g, 'i').toLowerCase();
}
