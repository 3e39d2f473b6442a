/** English words that say little about a subject. An item must still have them, but they do not rank it. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  `a about after all also an and any are as at be been before being between both but by can could did do
   does during each for from had has have he her his how i if in into is it its ll may me more most my no not
   of on or other our re s she should so some such t than that the their them then there these they this those
   through to ve was we were what when where which while who why will with within would you your`.split(
    /\s+/,
  ),
);
