// What each npm script does. launch.mjs has already chosen Node and installed the packages.
import { generate } from './generate.mjs';
import { run } from './run.mjs';

const node = (...args) => run(process.execPath, args);

const tasks = {
  build: () => node('scripts/build-web.mjs'),

  start(args) {
    tasks.build();
    node('dist/server.mjs', ...args);
  },

  test() {
    tasks.lint();
    tasks['test:core']([]);
    tasks['test:phones']([]);
    tasks['test:e2e']([]);
  },

  lint() {
    run('prettier', ['--check', '--cache', '.']);
    run('eslint', ['--max-warnings', '0', '.']);
    run('tsc', ['-p', 'src/core']);
    run('tsc', ['-p', '.']);
    run('depcruise', ['src', 'server']);
    run('knip');
  },

  format: (args) => run('prettier', ['--write', '--cache', ...(args.length > 0 ? args : ['.'])]),

  'test:core': (args) => run('vitest', ['run', ...args]),

  'test:phones': (args) => run('jest', args),

  'test:e2e'(args) {
    tasks.build();
    run('playwright', ['test', ...args]);
  },

  'check:phones': (args) => node('scripts/check-phones.mjs', ...args),

  tool: (args) => node('scripts/tool.mjs', ...args),

  bench: (args) => node('scripts/bench.mjs', ...args),

  android: (args) => run('expo', ['run:android', ...args]),

  ios: (args) => run('expo', ['run:ios', ...args]),
};

const [name, ...args] = process.argv.slice(2);
await generate();
await tasks[name](args);
