import { spawnSync } from 'node:child_process';

/** Exits when the command fails. The server's commands print the cause and the fix themselves. */
function runInServer(...commandArguments: string[]): void {
  const { status } = spawnSync('poetry', ['run', ...commandArguments], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

function checkServerPackages(): void {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-c', 'import chaekgil.main'], {
    cwd: 'server',
  });
  if (error) {
    console.error('Poetry is not on PATH. Install it: https://python-poetry.org/docs/');
    process.exit(1);
  }
  if (status !== 0) {
    console.error('The server cannot be imported. Install its packages: poetry -C server install');
    process.exit(1);
  }
}

/** Creates and migrates the database at DATABASE_URL, then loads the content and the samples. */
export function prepareDatabase(): void {
  checkServerPackages();
  runInServer('chaekgil', 'database', 'create');
  runInServer('chaekgil', 'database', 'migrate');
  runInServer('python', '../dev/sample_content/load.py');
}
