import { createHash } from 'node:crypto';

/** A PDF with one page for each text. With a password it is locked, by the format's first RC4 scheme. */
export function makePdf(pages: string[], password?: string): Buffer {
  const lock = password === undefined ? null : lockWith(password);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, n) => `${4 + n * 2} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((text, n) => {
      const lines = text.split('\n').map((line) => `(${line}) Tj T*`);
      const plain = Buffer.from(`BT /F1 24 Tf 32 TL 60 760 Td ${lines.join(' ')} ET`);
      const content = (lock?.encrypt(5 + n * 2, plain) ?? plain).toString('latin1');
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${5 + n * 2} 0 R
            /Resources << /Font << /F1 3 0 R >> >> >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, n) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${n + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${lock?.entries ?? ''} >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF`, 'latin1');
}

function lockWith(password: string) {
  const padding = Buffer.from('28BF4E5E4E758A4164004E56FFFA01082E2E00B6D0683E802F0CA9FE6453697A', 'hex');
  const md5 = (...parts: Buffer[]) => createHash('md5').update(Buffer.concat(parts)).digest();
  const padded = Buffer.concat([Buffer.from(password), padding]).subarray(0, 32);
  const key = md5(padded, padding, Buffer.alloc(4, 255), Buffer.from('id')).subarray(0, 5);
  return {
    entries: `/ID [(id) (id)] /Encrypt << /Filter /Standard /V 1 /R 2 /P -1 /O <${padding.toString('hex')}>
              /U <${rc4(key, padding).toString('hex')}> >>`,
    encrypt: (object: number, bytes: Buffer) =>
      rc4(md5(key, Buffer.of(object, 0, 0, 0, 0)).subarray(0, 10), bytes),
  };
}

function rc4(key: Buffer, bytes: Buffer): Buffer {
  const state = Array.from({ length: 256 }, (_, n) => n);
  const swap = (a: number, b: number) => ([state[a], state[b]] = [state[b]!, state[a]!]);
  for (let i = 0, j = 0; i < 256; i++) swap(i, (j = (j + state[i]! + key[i % key.length]!) & 255));
  let j = 0;
  return Buffer.from(
    bytes.map((byte, n) => {
      const i = (n + 1) & 255;
      swap(i, (j = (j + state[i]!) & 255));
      return byte ^ state[(state[i]! + state[j]!) & 255]!;
    }),
  );
}

/** A tone, as 8-bit sound at 8 kHz. */
export function makeWav(seconds: number): Buffer {
  const samples = Buffer.alloc(seconds * 8000).map((_, n) => 128 + 60 * Math.sin(n / 3));
  const numbers = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    numbers(36 + samples.length),
    Buffer.from('WAVEfmt '),
    numbers(16, 0x10001, 8000, 8000, 0x80001),
    Buffer.from('data'),
    numbers(samples.length),
    samples,
  ]);
}

const SILENT_AAC_FRAME = Buffer.of(0x00, 0xc8, 0x00, 0x80, 0x23, 0x80);

/** What a phone's recorder writes: mono AAC at 44.1 kHz, each frame behind an ADTS header. */
export function makeAdts(frames: Uint8Array[]): Buffer {
  return Buffer.concat(
    frames.flatMap((frame) => {
      const length = 7 + frame.length;
      return [
        Buffer.of(0xff, 0xf1, 0x50, 0x40 | (length >> 11), length >> 3, (length << 5) | 0x1f, 0xfc),
        frame,
      ];
    }),
  );
}

export function makeSilentAdts(seconds: number): Buffer {
  return makeAdts(Array(Math.round((seconds * 44_100) / 1024)).fill(SILENT_AAC_FRAME));
}
