import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface AppServer {
  origin: string;
  stop(): Promise<void>;
  /** Starts a stopped server again, at the same address. */
  start(): Promise<void>;
}

/** Runs the built server, as `npm start` does, on a free port. */
export async function startAppServer(program = 'dist/server.mjs'): Promise<AppServer> {
  let running: ChildProcess | undefined;

  function launch(port: string): Promise<string> {
    const child = spawn(process.execPath, [program, '--port', port], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    running = child;
    return new Promise((resolve, reject) => {
      child.stdout.once('data', (line) => resolve(/http:\S+/.exec(String(line))![0]));
      child.once('exit', () => reject(new Error('The app server did not start.')));
    });
  }

  const origin = await launch('0');
  return {
    origin,
    async start() {
      if (!running) await launch(new URL(origin).port);
    },
    async stop() {
      const child = running;
      running = undefined;
      if (child?.kill()) await once(child, 'exit');
    },
  };
}
