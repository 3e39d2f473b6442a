import { detectAll } from 'tinyld';
import type { Library } from '../db/library';
import type { Item } from '../db/schema';
import { readBody } from '../items/body';
import { readItem } from '../items/read-item';
import { canListen } from './can-listen';
import { DEVICE_LANGUAGE } from './choose-voice';
import { createScript, type Script } from './script';

export interface Reading {
  item: Item;
  script: Script;
  language: string;
}

const SAMPLE_LENGTH = 1200;
const SURE_FROM_LENGTH = 120;

/** Null when the item is gone, or has no text. */
export async function readScript(library: Library, itemId: number): Promise<Reading | null> {
  const [item, body] = await Promise.all([readItem(library, itemId), readBody(library, itemId)]);
  if (!item || !canListen(item) || !body?.html) return null;
  const language = findLanguage(item.language, body.text.slice(0, SAMPLE_LENGTH));
  return { item, language, script: createScript(item.title, body.html, language) };
}

/** Many sites' templates say English whatever is written in them, so that one claim is checked. */
function findLanguage(declared: string | null, sample: string): string {
  if (declared && !/^en\b/i.test(declared)) return declared;
  // A few words in Latin letters could be anything.
  const isTelling = sample.length >= SURE_FROM_LENGTH || !/[a-z]/i.test(sample);
  const found = isTelling ? detectAll(sample)[0]?.lang : undefined;
  return (found === 'en' ? (declared ?? found) : (found ?? declared)) ?? DEVICE_LANGUAGE;
}
