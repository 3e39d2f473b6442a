import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { RestoreBackup } from '../../components/restore/RestoreBackup';
import type { FileSource } from '../../core/ports';
import { pickFiles } from '../../platform/pick-files';
import { describeBackupAge, useBackupStatus } from '../../state/backup-status';
import { useAction } from '../../state/use-action';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { LAYOUT } from '../../ui/tokens';
import { AutomaticBackups } from './AutomaticBackups';
import { MakeBackup } from './MakeBackup';

export function BackupsScreen(): ReactNode {
  const act = useAction();
  const status = useBackupStatus();
  const [source, setSource] = useState<FileSource>();
  useEffect(() => () => void source?.release(), [source]);
  const pickBackup = (): void => act(async () => setSource((await pickFiles({ multiple: false }))[0]));

  return (
    <Screen title="Backups">
      {source ? (
        <RestoreBackup source={source} onClose={() => setSource(undefined)} />
      ) : (
        <Loaded query={status}>
          {(loaded) => (
            <>
              <View style={[LAYOUT.block, { gap: 4, paddingBottom: 0 }]}>
                <Text variant="strong">{describeBackupAge(loaded)}</Text>
                <Text tone="muted">
                  Your library is kept out of iCloud and Android backup, so a backup made here is its only
                  other copy. Keep one away from this device.
                </Text>
              </View>
              <MakeBackup />
              <AutomaticBackups automatic={loaded.automatic} />
              <Section title="Restore">
                <Row
                  icon={ArchiveRestore}
                  label="Restore from a backup"
                  detail="Adds to what is here"
                  leadsOn
                  onPress={pickBackup}
                />
              </Section>
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
