// npm runs `prepare` after every install in a checkout, where nothing needs building. It is also the
// only script that runs when the package is installed from a git address, which needs dist/.
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { run } from './run.mjs';

const { INIT_CWD = '.', npm_command: command, npm_config_global: global, ...env } = process.env;
const startedHere = (realpathSync(INIT_CWD) + sep).startsWith(realpathSync('.') + sep);

// Without `global` in its environment, the build's own `npm ci` installs here and does not build again.
if (!startedHere || global === 'true' || command === 'pack' || command === 'publish') {
  run(process.execPath, ['scripts/launch.mjs', 'build'], { env });
}
