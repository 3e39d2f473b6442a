export interface PackedFile {
  path: string;
  /** 0 is stored, and 8 deflated. */
  method: number;
  data: Uint8Array;
  /** Unpacked, as the zip states it. */
  sizeBytes: number;
  crc: number;
}

const END = 0x06054b50;
const ZIP64_END_LOCATOR = 0x07064b50;
const FILE_RECORD = 0x02014b50;
const ZIP64_FIELD = 1;
const IS_IN_ZIP64_FIELD = 0xffffffff;

/**
 * A zip's files, still packed. fflate's own reader cannot stop a file that unpacks to more than it
 * states, and goes through the whole directory for each read. Throws when the zip is damaged.
 */
export function readZipDirectory(bytes: Uint8Array): PackedFile[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);
  const wide = (at: number): number => long(at) + long(at + 4) * 2 ** 32;

  let end = bytes.length - 22;
  while (long(end) !== END) if (bytes.length - --end > 22 + 0xffff) throw new RangeError('No end record.');
  let at = end >= 20 && long(end - 20) === ZIP64_END_LOCATOR ? wide(wide(end - 12) + 48) : long(end + 16);

  const decoder = new TextDecoder();
  const files: PackedFile[] = [];
  while (long(at) === FILE_RECORD) {
    const nameEnd = at + 46 + short(at + 28);
    const fieldsEnd = nameEnd + short(at + 30);
    let field = nameEnd;
    while (field < fieldsEnd && short(field) !== ZIP64_FIELD) field += 4 + short(field + 2);
    let wideCount = 0;
    const [sizeBytes = 0, packedBytes = 0, header = 0] = [long(at + 24), long(at + 20), long(at + 42)].map(
      (value) => (value === IS_IN_ZIP64_FIELD ? wide(field + 4 + 8 * wideCount++) : value),
    );
    const start = header + 30 + short(header + 26) + short(header + 28);
    // A Mac writes UTF-8 without saying so, and with its accents decomposed.
    const name = decoder.decode(bytes.subarray(at + 46, nameEnd)).normalize();
    files.push({
      // PowerShell writes backslashes.
      path: name.replaceAll('\\', '/'),
      method: short(at + 10),
      data: bytes.subarray(start, start + packedBytes),
      sizeBytes,
      crc: long(at + 16),
    });
    at = fieldsEnd + short(at + 32);
  }
  if (short(end + 10) !== 0xffff && short(end + 10) !== (files.length & 0xffff))
    throw new RangeError('Records are missing.');
  if (files.reduce((sum, { data }) => sum + data.length, 0) > bytes.length)
    throw new RangeError('Files overlap.');
  return files;
}
