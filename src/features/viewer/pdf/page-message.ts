import { z } from 'zod';
import { ASKED_MAX_BYTES, type FromPdfPage, TEXT_MAX_LENGTH } from '../../../pdf-page/protocol';

const Count = z.int().nonnegative();

const Message = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ask'),
    id: Count,
    wanted: z.union([
      z.object({ offset: Count, length: Count.max(ASKED_MAX_BYTES) }),
      z.object({ resource: z.string() }),
    ]),
  }),
  z.object({ type: z.literal('locked'), wasTried: z.boolean() }),
  z.object({
    type: z.literal('place'),
    page: Count,
    pageCount: Count,
    // A page that bounces at either end goes a little past it.
    progress: z.number().transform((share) => Math.min(1, Math.max(0, share))),
    isReading: z.boolean(),
  }),
  z.object({ type: z.literal('link'), url: z.string() }),
  z.object({
    type: z.literal('inspected'),
    text: z.string().max(TEXT_MAX_LENGTH),
    jpegBase64: z.base64().max(ASKED_MAX_BYTES).nullable(),
  }),
]);

/** The page parses a stranger's file, so what it says is outside input. Nonsense counts as damage. */
export function parsePageMessage(message: unknown): FromPdfPage {
  return Message.safeParse(message).data ?? { type: 'damaged' };
}
