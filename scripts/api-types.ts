// Writes the app's API types from the server's OpenAPI document. With --check, only compares.
import { readFile, writeFile } from 'node:fs/promises';
import openapiTS, { astToString } from 'openapi-typescript';
import { startTestServer } from '../server/test/support/server';

const target = new URL('../mobile/src/types/api.generated.ts', import.meta.url);

const server = await startTestServer();
const document = await server.app.inject('/openapi.json');
await server.close();
const types = astToString(await openapiTS(document.body));

if (!process.argv.includes('--check')) {
  await writeFile(target, types);
} else if (types !== (await readFile(target, 'utf8'))) {
  console.error("The app's API types differ from the server. Run: npm run api:types");
  process.exitCode = 1;
}
