// A program that runs a workload and dies at one of its writes. It prints "." for each finished step.
import { writeSync } from 'node:fs';
import { openLibrary } from '../../../src/core/db/open-library';
import { watchedDevice } from './watched-device';
import { WORKLOADS } from './workloads';

const [name = '', folder = '', fatalWrite, moment] = process.argv.slice(2);
const die = () => process.kill(process.pid, 'SIGKILL');
let writes = 0;

const library = await openLibrary(
  watchedDevice(folder, ({ run }) => {
    if (writes++ !== Number(fatalWrite)) return run();
    if (moment === 'before') die();
    // The test kills on seeing this, which lands inside SQLite unless the write is over by then.
    writeSync(1, '!');
    return run().finally(die);
  }),
);
for (const step of WORKLOADS[name]!.steps) {
  await step(library, folder);
  writeSync(1, '.');
}
