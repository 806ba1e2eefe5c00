import prompt from '@inquirer/password';
import {LIMITS} from '@wfs/domain';
import {Password} from '@wfs/domain/schemas';
import {Check} from 'typebox/schema';
import {SetupError} from '../errors';

export function checkPassword(source: string, password: string): string {
  if (!Check(Password, password)) {
    throw new SetupError(
      `${source} must have 8 to ${LIMITS.password} characters.`,
    );
  }
  return password;
}

/** From OWNER_PASSWORD or a prompt. An argument would show in the process list. */
export async function askNewPassword(username: string): Promise<string> {
  if (process.env.OWNER_PASSWORD) {
    return checkPassword('OWNER_PASSWORD', process.env.OWNER_PASSWORD);
  }
  if (!process.stdin.isTTY) {
    throw new SetupError(
      'Set OWNER_PASSWORD, or run this in a terminal to type the password.',
    );
  }
  const password = checkPassword(
    'The password',
    await prompt({message: `New password for ${username}:`}),
  );
  if (password !== (await prompt({message: 'Once more:'}))) {
    throw new SetupError('The two passwords differ. Nothing was changed.');
  }
  return password;
}
