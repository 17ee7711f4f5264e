import { backup, restore } from './commands/backup';
import { createOrg } from './commands/create-org';
import { passwordLink } from './commands/password-link';
import { rebuildAllFigures } from './commands/rebuild-figures';
import { runProgram } from './run-program';
import { readEnvironment, type Environment } from './settings';

const USAGE = `Usage: npm run admin -- COMMAND

  create-org --name NAME --timezone ZONE --email ADDRESS [--admin-name NAME] [--language en|fr]
      Make an empty organisation, and print its first admin's link
  password-link --email ADDRESS
      Print a link at which someone who is locked out chooses a new password
  backup FILE
      Copy the SQLite database, also while the server runs
  restore FILE
      Check a backup, and put it into an empty DATA_DIR
  rebuild-figures
      Work out every report figure again from the stored scans and shifts`;

const commands = new Map<string, (env: Environment, args: string[]) => Promise<void>>([
  ['create-org', createOrg],
  ['password-link', passwordLink],
  ['backup', backup],
  ['restore', restore],
  ['rebuild-figures', rebuildAllFigures],
]);

runProgram(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const command = commands.get(name);
  if (!command) throw new Error(USAGE);
  await command(readEnvironment(process.env), args);
});
