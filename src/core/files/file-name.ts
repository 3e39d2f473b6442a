// File systems allow 255 bytes. The rest is room for the " (2)" that they add to a duplicate.
const MAX_STEM_BYTES = 180;

const EXTENSION = /\.[a-z\d]{1,12}$/i;
// What Windows, Android's shared storage or a path cannot hold, and what breaks a file URI or a wiki link.
const FORBIDDEN = /[\p{Cc}\p{Cs}<>:"/\\|?*#%^[\]]/gu;
// These can make "exe.fdp" read as a PDF.
const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/**
 * Turns a title, or another app's file name, into one name that every system accepts and that cannot leave
 * its folder. Letters of any script and the extension stay, as does a `mark` that goes before the extension.
 */
export function safeFileName(name: string, mark = ''): string {
  const plain = name.replace(DIRECTION_CONTROLS, '').replace(FORBIDDEN, ' ').normalize('NFC');
  const whole = trimEnd(plain.replace(/\s+/g, ' '));
  const extension = EXTENSION.exec(whole)?.[0] ?? '';
  const words = whole.slice(0, whole.length - extension.length).replace(/^[. ]+/, '');
  const stem = trimEnd(cutToBytes(WINDOWS_DEVICE.test(words) ? `_${words}` : words));
  return (stem || 'Untitled') + mark + extension;
}

/** Players choose a format by the ending. Given a playlist's, they would request the addresses in the file. */
export function nameForPlayer(fileName: string): string {
  const ending = EXTENSION.exec(fileName)?.[0] ?? '';
  return /^\.(m3u8?|mpd|isml?|pls)$/i.test(ending) ? 'media' : `media${ending}`;
}

/** Windows drops a name's last dots and spaces. */
function trimEnd(text: string): string {
  let end = text.length;
  while (text[end - 1] === '.' || text[end - 1] === ' ') end--;
  return text.slice(0, end);
}

function cutToBytes(text: string): string {
  const encoder = new TextEncoder();
  let kept = '';
  let bytes = 0;
  for (const character of text) {
    bytes += encoder.encode(character).length;
    if (bytes > MAX_STEM_BYTES) break;
    kept += character;
  }
  return kept;
}
