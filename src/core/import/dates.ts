const EARLIEST = Date.UTC(1990, 0);
const LATEST = Date.UTC(2100, 0) - 1;
const MS_FROM_1601_TO_1970 = 11_644_473_600_000;
const NUMBER = /^0*(\d+)(?:\.(\d*))?$/;
const ISO =
  /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?)?$/i;

/** ISO text, which is UTC unless it says otherwise, or a count whose size tells its unit. Else null. */
export function parseDate(written?: string): number | null {
  if (!written) return null;
  const text = written.trim();
  const time = fromNumber(text) ?? fromIso(text);
  return time !== null && time >= EARLIEST && time <= LATEST ? time : null;
}

/** Works on the digits, since Chrome's counts are too large for a number to hold exactly. */
function fromNumber(text: string): number | null {
  const match = text.length < 40 ? NUMBER.exec(text) : null;
  if (!match) return null;
  const digits = match[1] ?? '';
  if (digits.length <= 11) return Number(digits) * 1000 + milliseconds(match[2]);
  if (digits.length <= 14) return Number(digits);
  return Number(digits.slice(0, -3)) - (digits.length <= 16 ? 0 : MS_FROM_1601_TO_1970);
}

/** `Date.parse` would take a missing zone as local time, and differs between engines. */
function fromIso(text: string): number | null {
  const match = ISO.exec(text);
  if (!match) return null;
  const part = (index: number): number => Number(match[index] ?? 0);
  const midnight = new Date(Date.UTC(part(1), part(2) - 1, part(3)));
  if (midnight.toISOString().slice(0, 10) !== text.slice(0, 10)) return null;
  if (part(4) > 23 || part(5) > 59 || part(6) > 59) return null;
  const offsetMinutes = (match[8] === '-' ? -1 : 1) * (part(9) * 60 + part(10));
  const seconds = (part(4) * 60 + part(5) - offsetMinutes) * 60 + part(6);
  return midnight.getTime() + seconds * 1000 + milliseconds(match[7]);
}

function milliseconds(fraction?: string): number {
  return fraction ? Number(fraction.slice(0, 3).padEnd(3, '0')) : 0;
}
