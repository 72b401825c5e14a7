import getPort from 'get-port';
import { startFakeServer } from './fakeServer.js';
import { startViteServer } from './viteServer.js';

const appPort = await getPort({ port: Number(process.env.PORT) || 5173 });
const apiPort = await getPort({ port: 3000 });
const publicUrl = `http://127.0.0.1:${appPort}`;
const apiUrl = `http://127.0.0.1:${apiPort}`;

// DATABASE_URL is ignored here, so that test logins can't reach real data.
const databaseUrl = process.env.DEV_DATABASE_URL;
await startFakeServer({ port: apiPort, publicUrl, databaseUrl });
await startViteServer({ port: appPort, apiUrl });

console.log(`Kithline is running at ${publicUrl}/app/`);
console.log('Sign in from the Dev tab on the right edge of the page.');
console.log(`Fake server, for a phone: ${apiUrl}`);
