/** A failure with a code for the program and a sentence for the owner. It never holds saved content. */
export class AppError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
    options?: { cause?: unknown },
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function hasCode(error: unknown, ...codes: string[]): error is AppError {
  return error instanceof AppError && codes.some((code) => code === error.code);
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'Cancelled.');
}
