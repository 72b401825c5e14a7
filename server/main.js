import { createAggregatorGateway } from './adapters/aggregators/gateway.js';
import { createDiskFiles } from './adapters/diskFiles.js';
import { createModelClient } from './adapters/modelClient.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { buildServer } from './app.js';
import { serveUntilSignal } from './serve.js';
import { readServerSettings } from './settings.js';
import { createCoreParts, runEntryPoint } from './startup.js';

await runEntryPoint(async () => {
  const settings = readServerSettings(process.env);
  const app = await buildServer({
    ...(await createCoreParts(settings)),
    files: await createDiskFiles(settings.filesDirectory),
    mailer: createSmtpMailer(settings),
    model: createModelClient(settings),
    aggregator: createAggregatorGateway(settings),
  });
  await serveUntilSignal(app, settings);
});
