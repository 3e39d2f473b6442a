import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactNode } from 'react';
import { describeBackupAge, useBackupStatus } from '../state/backup-status';
import { useNavigator } from '../state/routes';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Shows nothing until there is something to lose. */
export function BackupAge(): ReactNode {
  const { navigate } = useNavigator();
  const { data: status } = useBackupStatus();
  const hasFailed = Boolean(status?.automatic?.failure);
  if (!status || !(status.hasSomethingToLose || hasFailed)) return null;
  return (
    <Row
      icon={hasFailed ? CircleAlert : DatabaseBackup}
      danger={hasFailed}
      label={
        <Text variant="label" tone="muted">
          {describeBackupAge(status)}
        </Text>
      }
      detail={hasFailed ? 'Automatic backups need your attention' : null}
      leadsOn
      onPress={() => navigate('Backups')}
    />
  );
}
