import { expect, test } from 'vitest';
import { isPrivateHost } from './private-address';

test.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '2130706433',
  '0x7f.1',
  '[::1]',
  '[::]',
  '[fd00::1]',
  'fe80::1%eth0',
  '[::ffff:7f00:1]',
  '64:ff9b::10.0.0.1',
  'localhost',
  'LOCALHOST.',
  'app.localhost',
  'printer.local',
  'router',
  'nas.home.arpa',
])('%s is private', (host) => {
  expect(isPrivateHost(host)).toBe(true);
});

test.each([
  'example.org',
  'example.org.',
  'localhost.example.org',
  '10.example.org',
  '93.184.216.34',
  '172.32.0.1',
  '[2606:4700::1]',
  '::ffff:93.184.216.34',
  '64:ff9b::93.184.216.34',
])('%s is public', (host) => {
  expect(isPrivateHost(host)).toBe(false);
});
