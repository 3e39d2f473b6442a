import { AppError, hasCode } from '../core/errors';
import { showToast } from '../ui/toast';

/** Only our own errors have words for the owner: another's could quote saved content. */
export function describeFailure(error: unknown): string {
  return error instanceof AppError ? error.message : 'Something went wrong. Please try again.';
}

export function showFailure(error: unknown): void {
  if (!hasCode(error, 'cancelled')) showToast(describeFailure(error));
}
