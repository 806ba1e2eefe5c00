#!/usr/bin/env node
import {Command} from 'commander';
import type {InitOptions} from './commands/init';
import type {ResetOptions} from './commands/resetPassword';
import {DatabaseUnavailable} from './db/failures';
import {VERSION} from './package';

const SETTINGS_HELP = `
Settings (environment variables):
  PORT            port to listen on (default: 3000)
  HOST            address to listen on (default: 127.0.0.1)
  DATA_DIR        folder of the embedded database (default: ./data)
  DATABASE_URL    a PostgreSQL server to use in its place
  TRUST_PROXY     addresses of the reverse proxies in front of this server
  LOG_LEVEL       debug, info, warn, error or silent (default: info)
  OWNER_PASSWORD  the password for init and reset-password, in place of a prompt
  DEMO_PASSWORD   replaces the demo's public password`;

// Commands load on use, so that --help is instant.
const program = new Command('warehouse-field-sales')
  .description('The server behind the Warehouse Field Sales app and desk page.')
  .version(VERSION)
  .addHelpText('afterAll', SETTINGS_HELP);

program
  .command('demo')
  .description('serve a sample company, kept apart from real data')
  .action(async () => (await import('./commands/demo')).demo());

program
  .command('init')
  .description('create a company and its owner')
  .requiredOption(
    '--code <code>',
    '4 to 12 letters or digits, typed at sign-in',
  )
  .requiredOption('--name <name>', "the company's name")
  .requiredOption('--currency <code>', 'such as EUR')
  .requiredOption('--country <code>', 'such as DE; used to read phone numbers')
  .requiredOption('--time-zone <zone>', 'such as Europe/Berlin')
  .requiredOption('--owner <username>', 'the first user, with every permission')
  .action(async (options: InitOptions) =>
    (await import('./commands/init')).init(options),
  );

program
  .command('serve')
  .description('serve the real companies')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('backup <file>')
  .description('copy the embedded database to a file, with the server stopped')
  .action(async (file: string) =>
    (await import('./commands/backup')).writeBackup(file),
  );

program
  .command('restore <file>')
  .description('recreate the embedded database from a backup')
  .option('--replace', 'move an existing database aside first', false)
  .action(async (file: string, options: {replace: boolean}) =>
    (await import('./commands/backup')).restoreBackup(file, options),
  );

program
  .command('reset-password')
  .description("set a user's password and sign them out everywhere")
  .requiredOption('--code <code>', "the company's code")
  .requiredOption('--user <username>', 'whose password to set')
  .action(async (options: ResetOptions) =>
    (await import('./commands/resetPassword')).resetPassword(options),
  );

await program.parseAsync().catch((error: Error) => {
  const message =
    error instanceof DatabaseUnavailable
      ? `Cannot reach the database (${error.message}). Check DATABASE_URL.`
      : error.message;
  console.error(process.env.LOG_LEVEL === 'debug' ? error : message);
  process.exitCode = 1;
});
