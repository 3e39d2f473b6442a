import fs from 'node:fs';

/** expo-file-system's handle: one position, and closing twice is harmless. */
export class FileHandle {
  offset = 0;
  private descriptor: number | null;

  constructor(
    path: string,
    private mode: string,
    private needSpace: () => void,
  ) {
    this.descriptor = fs.openSync(path, mode === 'r' ? 'r' : 'r+');
    if (mode === 'wt') fs.ftruncateSync(this.descriptor);
    if (mode === 'wa') this.offset = this.size!;
  }

  get size() {
    return this.descriptor === null ? null : fs.fstatSync(this.descriptor).size;
  }

  async readBytes(length: number) {
    const descriptor = this.openFor('r');
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size! - this.offset)));
    this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
    return bytes;
  }

  async writeBytes(bytes: Uint8Array) {
    this.needSpace();
    this.offset += fs.writeSync(this.openFor('w'), bytes, 0, bytes.length, this.offset);
  }

  close() {
    if (this.descriptor !== null) fs.closeSync(this.descriptor);
    this.descriptor = null;
  }

  private openFor(access: 'r' | 'w') {
    if (this.descriptor === null) throw new Error('file handle is closed');
    if (!this.mode.includes(access)) throw new Error(`The file was opened in mode "${this.mode}"`);
    return this.descriptor;
  }
}
