import { createServer } from '@ronde/server';
import { runProgram } from './run-program';
import { openServices } from './services';
import { readEnvironment } from './settings';

runProgram(async () => {
  const env = readEnvironment(process.env);
  const services = await openServices(env);
  if (!services.mailer)
    services.log.warn('SMTP_URL is not set: no invitation or alert goes out by e-mail');
  if (!services.push) services.log.warn('EXPO_ACCESS_TOKEN is not set: no push reaches a phone');
  const { http } = await createServer(services);
  await http.listen({ host: env.HOST, port: env.PORT });

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await http.close();
  await services.db.close();
});
