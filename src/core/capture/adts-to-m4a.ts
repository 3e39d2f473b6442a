import { joinBytes } from '../files/bytes';
import { createPacer } from '../pace';

const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000];
const SAMPLES_A_FRAME = 1024;
const FRAMES_A_STEP = 2000;
const ONE = 0x10000;
const IDENTITY_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];

/**
 * Phones record a bare AAC stream (ADTS), which survives a crash but has no duration and cannot be
 * scrubbed on Android. This puts the same sound into an M4A file, leaving out a last frame that was
 * cut off. Null when there is not one whole frame.
 */
export async function adtsToM4a(
  adts: Uint8Array,
): Promise<{ bytes: Uint8Array; durationSec: number } | null> {
  const view = new DataView(adts.buffer, adts.byteOffset, adts.length);
  const pace = createPacer();
  const sound = new Uint8Array(adts.length);
  const sizes: number[] = [];
  let soundBytes = 0;
  for (let at = 0; at + 7 <= adts.length && (view.getUint16(at) & 0xfff6) === 0xfff0;) {
    const start = at + (view.getUint8(at + 1) & 1 ? 7 : 9);
    at += (view.getUint32(at + 3) >>> 13) & 0x1fff;
    if (at <= start || at > adts.length) break;
    sound.set(adts.subarray(start, at), soundBytes);
    soundBytes += at - start;
    if (sizes.push(at - start) % FRAMES_A_STEP === 0) await pace();
  }
  if (sizes.length === 0) return null;

  const format = view.getUint16(2);
  const [profile, rateIndex, channels] = [(format >> 14) + 1, (format >> 10) & 15, (format >> 6) & 7];
  const rate = SAMPLE_RATES[rateIndex];
  if (!rate) return null;
  const description = describeSound(rate, channels, (profile << 11) | (rateIndex << 7) | (channels << 3));

  const fileType = box('ftyp', ascii('M4A '), words([0]), ascii('M4A mp42isom'));
  const head = joinBytes([fileType, words([8 + soundBytes]), ascii('mdat')]);
  return {
    bytes: joinBytes([head, sound.subarray(0, soundBytes), index(rate, description, sizes, head.length)]),
    durationSec: (sizes.length * SAMPLES_A_FRAME) / rate,
  };
}

/** The `moov` box of ISO 14496-12, for one track whose frames lie together from `offset`. */
function index(rate: number, description: Uint8Array, sizes: number[], offset: number): Uint8Array {
  const duration = sizes.length * SAMPLES_A_FRAME;
  const undeterminedLanguage = 0x55c40000;
  const frames = box(
    'stbl',
    box('stsd', words([0, 1]), description),
    box('stts', words([0, 1, sizes.length, SAMPLES_A_FRAME])),
    box('stsc', words([0, 1, 1, sizes.length, 1])),
    box('stsz', words([0, 0, sizes.length]), words(sizes)),
    box('stco', words([0, 1, offset])),
  );
  const inThisFile = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))));
  const media = box(
    'mdia',
    box('mdhd', words([0, 0, 0, rate, duration, undeterminedLanguage])),
    box('hdlr', words([0, 0]), ascii('soun'), new Uint8Array(13)),
    box('minf', box('smhd', words([0, 0])), inThisFile, frames),
  );
  return box(
    'moov',
    box(
      'mvhd',
      words([0, 0, 0, rate, duration, ONE, ONE << 8, 0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, 2]),
    ),
    box(
      'trak',
      box('tkhd', words([3, 0, 0, 1, 0, duration, 0, 0, 0, ONE << 8, ...IDENTITY_MATRIX, 0, 0])),
      media,
    ),
  );
}

function describeSound(rate: number, channels: number, aacConfig: number): Uint8Array {
  const tagged = (tag: number, ...bytes: number[]): number[] => [tag, bytes.length, ...bytes];
  const decoder = tagged(4, 0x40, 0x15, ...new Uint8Array(11), ...tagged(5, aacConfig >> 8, aacConfig & 255));
  const stream = Uint8Array.from(tagged(3, 0, 0, 0, ...decoder, ...tagged(6, 2)));
  return box(
    'mp4a',
    words([0, 1, 0, 0, channels * ONE + 16, 0, rate * ONE]),
    box('esds', words([0]), stream),
  );
}

function box(name: string, ...parts: Uint8Array[]): Uint8Array {
  const content = joinBytes(parts);
  return joinBytes([words([8 + content.length]), ascii(name), content]);
}

function words(values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, position) => view.setUint32(position * 4, value));
  return new Uint8Array(view.buffer);
}

function ascii(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
