import { sql } from 'kysely';
import { jsonRows } from '../db/json-rows';
import { anyPhrase, readIds, type SearchRun } from './match';
import type { Phrase, Term } from './parse-query';
import { STOP_WORDS } from './stop-words';
import { spellingsOf } from './word-forms';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** A shorter word is one slip away from too many others. */
const LEAST_LETTERS_FOR_A_SLIP = 5;
const MOST_WORDS = 2;
const MOST_SPELLINGS = 3;

/** For words that no item has, the spellings that some do: "recieve", "nodejs", "e-mail" for "email". */
export async function respell(run: SearchRun, terms: readonly Term[]): Promise<Term[]> {
  const latin = terms.filter(({ tokens, quoted }) => !quoted && /^[a-z][a-z\d]{3,20}$/.test(tokens.join('')));
  const known = await findKnown(run, latin.map(spellingsOf));
  const respelled: Term[] = [];
  for (const term of latin.filter((_, at) => !known.includes(at)).slice(0, MOST_WORDS)) {
    for (const guesses of guessesAt(term.tokens)) {
      const spellings = guesses.map((guess) => ({ tokens: guess.split(' '), open: false, quoted: true }));
      const found = await findKnown(
        run,
        spellings.map((spelling) => [spelling]),
      );
      respelled.push(...spellings.filter((_, at) => found.includes(at)).slice(0, MOST_SPELLINGS));
      if (found.length > 0) break;
    }
  }
  return respelled;
}

/** Groups of guesses, the likeliest first. The first letter is taken to be right. */
function guessesAt(tokens: string[]): string[][] {
  const word = tokens.join('');
  if (tokens.length > 1) return [[word]];
  const changed = (change: (rest: string) => string[]): string[] => [
    ...new Set(
      [...word].flatMap((_, at) => change(word.slice(at + 1)).map((end) => word.slice(0, at + 1) + end)),
    ),
  ];
  // A phrase with a very common word is slow to rule out, and only contractions are likely.
  const split = changed((rest) => (rest ? [` ${rest}`] : [])).filter(
    (guess) => guess.endsWith('n t') || !guess.split(' ').some((part) => STOP_WORDS.has(part)),
  );
  if (word.length < LEAST_LETTERS_FOR_A_SLIP) return [split];
  return [
    [...split, ...changed((rest) => [rest.charAt(1) + rest.charAt(0) + rest.slice(2), rest.slice(1)])],
    changed((rest) => LETTERS.map((letter) => letter + rest)),
    changed((rest) => LETTERS.map((letter) => letter + rest.slice(1))),
  ];
}

/** The positions of those terms that some item has, in one of their spellings. */
function findKnown(run: SearchRun, terms: Phrase[][]): Promise<number[]> {
  return readIds(
    run,
    sql`SELECT key AS id FROM ${jsonRows(terms.map(anyPhrase))}
        WHERE EXISTS (SELECT 1 FROM searchDetails(value)) OR EXISTS (SELECT 1 FROM searchText(value))`,
  );
}
