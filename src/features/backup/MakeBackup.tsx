import Braces from 'lucide-react-native/icons/braces';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { StageProgress } from '../../components/restore/StageProgress';
import type { Progress } from '../../core/backup/task';
import { backupDevice } from '../../platform/backup-device';
import { createFileSink } from '../../platform/save-file';
import { useAction } from '../../state/use-action';
import { useTask } from '../../state/use-task';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { showToast } from '../../ui/toast';
import { NewPassphraseSheet } from './NewPassphraseSheet';

export function MakeBackup(): ReactNode {
  const act = useAction();
  const { progress, run, cancel } = useTask<Progress>('The backup was stopped, and no file was saved.');
  const [includesFiles, setIncludesFiles] = useState(true);
  const [isAsking, setAsking] = useState(false);

  function backUp(passphrase: string | null): void {
    setAsking(false);
    act((library) =>
      run({ stage: 'writing', share: 0 }, async (task) => {
        const { describeBackupFile, exportBackup } = await import('../../core/backup/make-backup');
        const file = describeBackupFile(library.clock.now(), passphrase !== null);
        const sink = await createFileSink({ ...file, destination: 'save' });
        const saved = await exportBackup(library, backupDevice, sink, { ...task, passphrase, includesFiles });
        if (saved) showToast('Backup saved');
      }),
    );
  }

  return (
    <Section title="Make a backup">
      {progress ? (
        <StageProgress {...progress} onStop={cancel} />
      ) : (
        <>
          <Row
            icon={Lock}
            label="Save a protected backup"
            detail="Encrypted with a passphrase that you choose"
            leadsOn
            onPress={() => setAsking(true)}
          />
          <Row
            icon={Braces}
            label="Save as JSON"
            detail="Anyone who has the file can read it"
            leadsOn
            onPress={() => backUp(null)}
          />
          <SwitchRow
            icon={Images}
            label="Include files"
            detail="Pictures, PDFs, videos and recordings"
            value={includesFiles}
            onChange={setIncludesFiles}
          />
        </>
      )}
      {isAsking && (
        <NewPassphraseSheet submitLabel="Save backup" onSubmit={backUp} onClose={() => setAsking(false)} />
      )}
    </Section>
  );
}
