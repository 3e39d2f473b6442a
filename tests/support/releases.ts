// Each release leaves a folder here, made by `npm run tool -- fixtures`. These values never change.
export const RELEASES_FOLDER = 'tests/fixtures/releases';
export const RELEASE_KEY = 'f1c5'.repeat(16);
export const RELEASE_PASSPHRASE = 'basil on the café sill';
export const RELEASE_BACKUPS = [
  { name: 'backup.json', passphrase: null },
  { name: 'backup.sqlcipher', passphrase: RELEASE_PASSPHRASE },
];
