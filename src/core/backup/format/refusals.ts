import { AppError } from '../../errors';

export function cutOff(): AppError {
  return new AppError('backup-cut-off', 'This backup is cut off. Copy or download the file again.');
}

/** `reason` completes "This backup is damaged: …", and holds nothing of what the owner saved. */
export function damaged(reason: string, cause?: unknown): AppError {
  return new AppError('backup-damaged', `This backup is damaged: ${reason}.`, { cause });
}

export function tooNew(): AppError {
  return new AppError(
    'backup-newer',
    'This backup was made by a newer version of Read Later. Update the app to restore it.',
  );
}
