// Decodes no pixels: it reads a PNG's size, refuses all else, and writes the new size as the result.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { folders, pathOf, uriOf } from '../support/phone';

class Context {
  private size?: { width: number; height: number };

  constructor(private uri: string) {}

  resize(size: { width: number; height: number }) {
    this.size = size;
    return this;
  }

  async renderAsync() {
    const png = readFileSync(pathOf(this.uri));
    if (png.toString('latin1', 1, 4) !== 'PNG') throw new Error('Could not load the image');
    const { width, height } = this.size ?? { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
    return {
      width,
      height,
      release() {},
      async saveAsync({ format }: { format: string }) {
        const path = join(folders.cache, 'ImageManipulator', `${randomUUID()}.${format}`);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, `${width}x${height}`);
        return { uri: uriOf(path), width, height };
      },
    };
  }

  release() {}
}

export default { Context, manipulate: (uri: string) => new Context(uri) };
