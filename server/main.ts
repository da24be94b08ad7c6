import closeWithGrace from 'close-with-grace';
import { parseConfig } from './config';
import { openEngines } from './engines';
import { exitWithError } from './exitWithError';
import { buildApp } from './http/app';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const app = await buildApp(config, await openEngines(config), process.stdout);
  await app.listen({ host: config.HOST, port: config.PORT });
  closeWithGrace({ logger: app.log }, async ({ err, signal }) => {
    app.log.info({ err, signal }, 'Server closing');
    await app.close();
  });
}

startServer().catch(exitWithError);
