import type { Library } from '../../core/db/library';

export const startEnrichment: (library: Library) => () => void = () => () => {};
