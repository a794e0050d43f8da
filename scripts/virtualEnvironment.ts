import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Returns the virtual environment's interpreter, or exits with the command that creates it. */
export function getPythonPath(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    console.error(`server/.venv is missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return pythonPath;
}
