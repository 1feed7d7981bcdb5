import { parseArgs } from 'node:util';
import { startLyricsServer } from './lyricsServer';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '8787' } } });
  const { baseUrl } = await startLyricsServer(Number(values.port));
  console.log(`The sample lyrics source is at ${baseUrl}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
