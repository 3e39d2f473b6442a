import type { FileSink } from '../ports';

/** Hands over what `write` put into the sink, or leaves nothing. False when the owner cancelled the system's dialog. */
export async function fillSink(sink: FileSink, write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return await sink.finish();
  } catch (error) {
    await sink.abort();
    throw error;
  }
}
