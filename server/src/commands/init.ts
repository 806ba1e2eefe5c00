import {COMPANY_CODE_PATTERN, LIMITS, type Company} from '@wfs/domain';
import {isSupportedCountry} from 'libphonenumber-js';
import {createCompany} from '../companies/create';
import {withDatabase} from '../db/open';
import {SetupError} from '../errors';
import {readSettings} from '../settings';
import {askNewPassword} from './password';

export interface InitOptions {
  code: string;
  name: string;
  currency: string;
  country: string;
  timeZone: string;
  owner: string;
}

export async function init(options: InitOptions): Promise<void> {
  const settings = readSettings();
  const details = readCompany(options);
  const username = readName('--owner', options.owner);
  const password = await askNewPassword(username);

  const {company} = await withDatabase(settings.database, ({db}) =>
    createCompany({db, now: () => new Date()}, details, {username, password}),
  );
  console.log(
    `Created ${company.name}. Run the serve command, then sign in with company code ${company.code} as ${username}.`,
  );
}

function readCompany(options: InitOptions): Omit<Company, 'id'> {
  const code = options.code.trim();
  const currency = options.currency.trim().toUpperCase();
  const country = options.country.trim().toUpperCase();
  if (!COMPANY_CODE_PATTERN.test(code)) {
    throw new SetupError('--code must be 4 to 12 letters or digits.');
  }
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw new SetupError(
      '--currency must be an ISO currency code, such as EUR.',
    );
  }
  if (!isSupportedCountry(country)) {
    throw new SetupError(
      '--country must be an ISO country code, such as DE or GB.',
    );
  }
  const name = readName('--name', options.name);
  return {
    code,
    name,
    currency,
    country,
    time_zone: readTimeZone(options.timeZone),
  };
}

function readName(option: string, typed: string): string {
  const name = typed.trim();
  if (!name || name.length > LIMITS.name) {
    throw new SetupError(`${option} must have 1 to ${LIMITS.name} characters.`);
  }
  return name;
}

function readTimeZone(typed: string): string {
  const refusal = new SetupError(
    '--time-zone must be an IANA time zone, such as Europe/Berlin.',
  );
  // A bare offset knows no summer time, and PostgreSQL reads its sign the other way round.
  if (/^\s*[+-]/.test(typed)) {
    throw refusal;
  }
  try {
    return new Intl.DateTimeFormat('en', {
      timeZone: typed.trim(),
    }).resolvedOptions().timeZone;
  } catch {
    throw refusal;
  }
}
