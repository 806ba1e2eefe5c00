import {COMPANY_CODE_PATTERN, LIMITS, SIGN_IN_HINTS} from '@wfs/domain';
import {object, string, type ObjectSchema} from 'yup';

export const credentialsForm = object({
  company_code: string()
    .trim()
    .required(SIGN_IN_HINTS.noCode)
    .matches(COMPANY_CODE_PATTERN, {
      message: SIGN_IN_HINTS.badCode,
      excludeEmptyString: true,
    }),
  username: string()
    .trim()
    .required(SIGN_IN_HINTS.noUsername)
    .max(LIMITS.name, 'This username is too long'),
  password: string()
    .required(SIGN_IN_HINTS.noPassword)
    .max(LIMITS.password, 'This password is too long'),
});

/** Takes an address as people type or paste it: no scheme, capitals, or the browser app's link. */
export function cleanServerAddress(typed: string): string {
  const text = typed.trim();
  return (text.includes('://') ? text : `https://${text}`)
    .replace(/^[^/]*\/\/[^/]*/, origin => origin.toLowerCase())
    .replace(/([^/])\/(app|desk)(\/.*)?$/, '$1')
    .replace(/\/+$/, '');
}

export function serverForm(
  allowsPlainHttp: boolean,
): ObjectSchema<{address: string}> {
  return object({
    address: string()
      .trim()
      .required('Enter the address that your office gave you')
      .test(
        'address',
        'This is not a web address',
        typed =>
          !typed ||
          /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/.test(
            cleanServerAddress(typed),
          ),
      )
      .test(
        'https',
        'The address must start with https://',
        typed => allowsPlainHttp || !/^http:/i.test(typed),
      ),
  });
}
