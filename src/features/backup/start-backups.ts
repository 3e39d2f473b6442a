import type { Library } from '../../core/db/library';

export const startBackups: (library: Library) => () => void = () => () => {};
