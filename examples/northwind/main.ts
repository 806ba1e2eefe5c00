import {program} from 'commander';
import {sendNorthwind} from './connector';

interface Options {
  url: string;
  company: string;
  user: string;
}

await program
  .name('northwind')
  .description(
    "Sends Northwind's tables through the Office API. The password comes from OFFICE_PASSWORD.",
  )
  .argument('<folder>', 'the folder that holds the CSV files')
  .requiredOption('--url <url>', "the server's address")
  .requiredOption('--company <code>', 'the company code')
  .requiredOption('--user <username>', 'a user with office and view_cost')
  .action(async (folder: string, options: Options) => {
    const sent = await sendNorthwind(folder, options.url, {
      company_code: options.company,
      username: options.user,
      password:
        process.env.OFFICE_PASSWORD ??
        program.error("Set OFFICE_PASSWORD to the user's password."),
    });
    for (const [collection, count] of Object.entries(sent)) {
      console.log(`Sent ${count} ${collection}`);
    }
  })
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
