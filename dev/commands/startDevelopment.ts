import concurrently from 'concurrently';
import { forkServer, waitForMessage } from '../serverProcess';

async function startDevelopment(): Promise<void> {
  // The bundlers start second, so that a database error is the only line of output.
  const server = forkServer('dev/main.ts');
  const { url } = await waitForMessage<{ url: string }>(server).catch(() => process.exit(1));

  const { commands, result } = concurrently(
    [
      { name: 'admin', command: 'npm run --silent build:admin --prefix server -- --watch' },
      { name: 'metro', command: 'react-native start --no-interactive --host 127.0.0.1' },
      { name: 'preview', command: `tsx dev/commands/startPreview.ts ${url}` },
    ],
    { killOthersOn: ['failure', 'success'], raw: true },
  );
  console.log(`Admin tool: ${url}/admin/`);
  console.log('Metro: http://localhost:8081');
  server.once('exit', () => commands.forEach(command => command.kill()));
  await result.catch(() => (process.exitCode = 1));
  server.kill();
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
