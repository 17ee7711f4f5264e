import { createOrg } from './commands/create-org';
import { runProgram } from './run-program';
import { readEnvironment, type Environment } from './settings';

const USAGE = `Usage: npm run admin -- COMMAND

  create-org --name NAME --timezone ZONE --email ADDRESS [--admin-name NAME] [--language en|fr]`;

const commands = new Map<string, (env: Environment, args: string[]) => Promise<void>>([
  ['create-org', createOrg],
]);

runProgram(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const command = commands.get(name);
  if (!command) throw new Error(USAGE);
  await command(readEnvironment(process.env), args);
});
