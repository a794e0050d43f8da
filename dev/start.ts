// Starts the development server and Metro, for the browser preview or for a phone.
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { getPythonPath, SERVER_DIRECTORY } from '../scripts/virtualEnvironment';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    console.error('No LAN address found: join the same network as the phone, or set LAN_ADDRESS.');
    process.exit(1);
  }
  return lanInterface.address;
}

const isDevice = process.argv[2] === 'device';
const apiHost = isDevice ? (process.env.LAN_ADDRESS ?? getLanAddress()) : '127.0.0.1';
const apiPort = process.env.API_PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';
const expoArguments = isDevice ? 'dev/device --dev-client --lan' : 'dev/preview --localhost';

function startProcesses(): void {
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${getPythonPath()}" -m dev --host ${apiHost}`,
        cwd: SERVER_DIRECTORY,
      },
      {
        name: 'app',
        command: `expo start ${expoArguments} --port ${appPort}`,
        env: {
          EXPO_PUBLIC_API_URL: `http://${apiHost}:${apiPort}`,
          EXPO_PUBLIC_IS_DEMO_WEATHER: String(
            !process.env.IPMA_STATIONS_URL ||
              !process.env.IPMA_RADAR_URL ||
              !process.env.ENSEMBLE_API_URL,
          ),
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: isDevice ? '0' : '1',
        },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'yellow'] },
  );
  result.catch(() => process.exit(1));
}

// For a port in use, Expo prints a question that nobody can answer through `concurrently`.
const probe = createServer()
  .on('error', (error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot listen on port ${appPort} (${error.code}): stop the other server, or set APP_PORT to a free port.`,
    );
    process.exit(1);
  })
  .listen(Number(appPort), 'localhost', () => probe.close(startProcesses));
