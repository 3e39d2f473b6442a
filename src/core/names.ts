import { AppError } from './errors';

/** One line: no control characters, single spaces, nothing at the ends. */
export function tidyLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Cuts to a number of code points, so that no emoji is split in half. */
export function cutTo(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : [...text.slice(0, maxLength * 2)].slice(0, maxLength).join('').trimEnd();
}

/** A name that the owner typed. Throws `invalid-name`, whose message belongs beside the field. */
export function parseName(input: string, maxLength: number): string {
  const name = tidyLine(input);
  if (name === '') throw new AppError('invalid-name', 'Enter a name.');
  if (cutTo(name, maxLength) !== name)
    throw new AppError('invalid-name', `Use at most ${maxLength} characters.`);
  return name;
}
