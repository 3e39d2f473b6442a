import { readFileSync } from 'node:fs';

/** The permissions that the manual gives a reason for, among those that match `pattern`. */
export function documentedPermissions(pattern) {
  const manual = readFileSync('docs/phones.md', 'utf8');
  const [section] = /^## Permissions\n.*?^## /ms.exec(manual);
  const rows = section.split('\n').filter((line) => /^\| *\w/.test(line));
  const names = rows.flatMap((row) => row.match(/(?<=`)\w+(?=`)/g) ?? []);
  return names.filter((name) => pattern.test(name)).sort();
}
