/** The page has no file and no network. It asks the app for each part of the PDF that it needs. */
export type ToPdfPage =
  | { type: 'show'; sizeBytes: number; page: number; words: string[] }
  /** Reads the text and draws a thumbnail, showing nothing. */
  | { type: 'inspect'; sizeBytes: number }
  | { type: 'answer'; id: number; base64: string }
  | { type: 'password'; password: string }
  | { type: 'turn-to'; page: number }
  | { type: 'zoom'; factor: number }
  | { type: 'look'; background: string; isDark: boolean };

export type FromPdfPage =
  | { type: 'ask'; id: number; wanted: Wanted }
  | { type: 'locked'; wasTried: boolean }
  | { type: 'damaged' }
  /** `isReading` is false while only a search has moved the page. */
  | { type: 'place'; page: number; pageCount: number; progress: number; isReading: boolean }
  | { type: 'link'; url: string }
  | { type: 'inspected'; text: string; jpegBase64: string | null };

/** A damaged PDF is read whole, which must not take one message of its size. */
export const ASKED_MAX_BYTES = 1024 * 1024;

/** About 700 pages of a book. */
export const TEXT_MAX_LENGTH = 2_000_000;

/** Bytes of the PDF, or one of pdf.js's character maps, fonts and picture decoders. */
export type Wanted = { offset: number; length: number } | { resource: string };
