import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Read Later',
  slug: 'offline-read-later',
  scheme: 'readlater',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
