import Download from 'lucide-react-native/icons/download';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { RestoreBackup } from '../../components/restore/RestoreBackup';
import { describeFailure } from '../../state/failure';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { countOf, formatNumber } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';
import { useImport } from './use-import';

export function ImportScreen(): ReactNode {
  const { stage, pick, confirm, cancel, startOver } = useImport();
  const cancelButton = <Button kind="plain" label="Cancel" onPress={cancel} />;

  switch (stage.name) {
    case 'start':
      return <ImportStart onPick={pick} />;
    case 'preview':
      return <ImportPreview {...stage} onConfirm={() => confirm(stage.plan)} onPick={pick} />;
    case 'report':
      return <ImportResult {...stage} onPick={pick} />;
    case 'backup':
      return (
        <Screen title="Import">
          <RestoreBackup source={stage.source} onClose={startOver} />
        </Screen>
      );
    case 'reading':
      return (
        <Screen title="Import">
          <EmptyState
            icon={FileSearch}
            title="Reading the file"
            detail={stage.count > 0 ? `${formatNumber(stage.count)} entries so far` : stage.fileName}
          >
            {cancelButton}
          </EmptyState>
        </Screen>
      );
    case 'importing':
      return (
        <Screen title="Import">
          <EmptyState
            icon={Download}
            title="Importing"
            detail={`${formatNumber(stage.count)} of ${countOf(stage.total, 'link')}`}
          >
            <ProgressBar label="Importing" value={stage.count / stage.total} />
            {cancelButton}
          </EmptyState>
        </Screen>
      );
    case 'refused':
      return (
        <Screen title="Import">
          <EmptyState
            icon={FileX}
            title="Nothing was imported"
            detail={describeFailure(stage.error)}
            action={{ label: 'Choose another file', onPress: pick }}
          >
            <Button kind="plain" label="How to get an export" onPress={startOver} />
          </EmptyState>
        </Screen>
      );
  }
}
