import { statSync } from 'node:fs';

/** False where the hub could not be reached, or with READ_LATER_MODEL=off. */
export const hasModel = statSync('public/generated/meaning.model').size > 0;
