const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
// eslint-disable-next-line no-control-regex -- HTML parsers drop or replace these, which would shift offsets.
const CONTROLS = /[\u0000-\u0008\u000b\u000e-\u001f\u007f-\u009f\u00ad\ufeff]/g;

export function escapeText(text: string): string {
  return text.replace(/[&<>]/g, (character) => ESCAPES[character] ?? '');
}

/** Soft hyphens go too, since a word that holds one can't be searched for. */
export function withoutControls(text: string): string {
  return text.replace(CONTROLS, '');
}

/** ` name="value"`, or nothing without a value. */
export function attribute(name: string, value: string | null | undefined): string {
  if (!value) return '';
  return ` ${name}="${value.replace(/[&<>"]/g, (character) => ESCAPES[character] ?? '')}"`;
}

export function wholeNumberAttribute(name: string, value: string | undefined): string {
  return attribute(name, /^\d{1,4}$/.exec(value ?? '')?.[0]);
}
