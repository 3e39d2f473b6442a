import { spawnSync } from 'node:child_process';

/** Runs a command on this terminal, and ends the process with its status when it fails. */
export function run(command, args = [], options = {}) {
  const shell = process.platform === 'win32' && command !== process.execPath;
  const { status, error } = spawnSync(command, args, { stdio: 'inherit', shell, ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
