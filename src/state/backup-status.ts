import type { UseQueryResult } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type BackupStatus, readBackupStatus } from '../core/backup/backup-status';
import { countOf } from '../ui/format';
import { useLibraryQuery } from './use-library-query';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useLibraryQuery(['backup-status'], readBackupStatus, ['backups', 'items', 'notes', 'highlights']);
}

export function describeBackupAge({ lastBackupAt }: BackupStatus): string {
  if (lastBackupAt === null) return 'No backup yet';
  const days = differenceInCalendarDays(Date.now(), lastBackupAt);
  return `Last backup ${days > 1 ? `${countOf(days, 'day')} ago` : days === 1 ? 'yesterday' : 'today'}`;
}
