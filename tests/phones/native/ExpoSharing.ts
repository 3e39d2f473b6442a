// expo-sharing's native half: one slot, which each incoming share overwrites.
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { openDeepLink } from '../support/life-cycle';
import { fileElsewhere, folders, isIos, pathOf, phoneState, uriOf } from '../support/phone';

const COPIES = join(isIos ? folders.appGroup : folders.cache, 'expo-sharing');

interface Payload {
  value: string;
  shareType: string;
  mimeType: string;
}

interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export const sharing = phoneState(() => ({
  slot: [] as Payload[],
  /** Android then reports copies that it did not make. */
  failsToCopy: false,
  /** The links that the native code would have requested on its own. */
  requestedLinks: [] as string[],
  /** What the app handed to the share sheet. */
  sent: [] as { name: string; bytes: Uint8Array }[],
}));

/** Another app shares these with ours, whether or not it is running. A string is a link or a text. */
export function shareIntoApp(...parts: (string | SharedFile)[]) {
  sharing.slot = parts.map((part) => (typeof part === 'string' ? textPayload(part) : filePayload(part)));
  openDeepLink('readlater://expo-sharing');
}

export default {
  getSharedPayloads: () => sharing.slot.map((payload) => ({ ...payload })),

  getResolvedSharedPayloadsAsync: async () =>
    sharing.slot.map((payload) => {
      if (payload.shareType === 'url') sharing.requestedLinks.push(payload.value);
      if (payload.shareType === 'url' || payload.shareType === 'text') return payload;
      const contentUri = isIos ? payload.value : copy(payload.value);
      return { ...payload, contentUri, originalName: basename(pathOf(payload.value)) };
    }),

  clearSharedPayloads() {
    sharing.slot = [];
    rmSync(COPIES, { recursive: true, force: true });
  },

  async shareAsync(uri: string) {
    sharing.sent.push({ name: basename(pathOf(uri)), bytes: new Uint8Array(readFileSync(pathOf(uri))) });
  },
};

function textPayload(value: string): Payload {
  return { value, shareType: /^https?:\S+$/.test(value) ? 'url' : 'text', mimeType: 'text/plain' };
}

function filePayload({ name, mimeType, content }: SharedFile): Payload {
  const original = fileElsewhere(`${randomUUID()}/${name}`, content);
  const shareType = /^(image|video|audio)\//.exec(mimeType)?.[1] ?? 'file';
  return { value: isIos ? copy(original) : original, shareType, mimeType };
}

function copy(uri: string) {
  const path = join(COPIES, randomUUID(), basename(pathOf(uri)));
  if (isIos || !sharing.failsToCopy) cpSync(pathOf(uri), path);
  return uriOf(path);
}
