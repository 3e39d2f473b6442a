import { useEffect, useRef, useState } from 'react';
import type { ImportPlan } from '../../core/import/plan-import';
import type { ImportReport } from '../../core/import/run-import';
import { hasCode, throwIfCancelled } from '../../core/errors';
import type { FileSource } from '../../core/ports';
import { pickFiles } from '../../platform/pick-files';
import { createStopper } from '../../state/closing';
import { showFailure } from '../../state/failure';
import { useAction } from '../../state/use-action';
import { countOf } from '../../ui/format';
import { showToast } from '../../ui/toast';

type Stage =
  | { name: 'start' }
  | { name: 'reading'; fileName: string; count: number }
  | { name: 'refused'; error: unknown }
  | { name: 'backup'; source: FileSource }
  | { name: 'preview'; fileName: string; plan: ImportPlan }
  | { name: 'importing'; total: number; count: number }
  | { name: 'report'; plan: ImportPlan; report: ImportReport };

interface ImportFlow {
  stage: Stage;
  pick: () => void;
  confirm: (plan: ImportPlan) => void;
  /** Stops the reading or the importing. */
  cancel: () => void;
  startOver: () => void;
}

/** Reading reports far more often than the screen needs to be drawn. */
const ENTRIES_A_REDRAW = 500;

export function useImport(): ImportFlow {
  const act = useAction();
  const [stage, setStage] = useState<Stage>({ name: 'start' });
  const work = useRef<{ reading?: AbortController; importing?: AbortController; hasLeft?: boolean }>(
    {},
  ).current;
  const startOver = (): void => setStage({ name: 'start' });

  // An import that was confirmed goes on when the owner leaves the screen.
  useEffect(() => {
    work.hasLeft = false;
    return () => {
      work.hasLeft = true;
      work.reading?.abort();
    };
  }, [work]);

  const backup = stage.name === 'backup' ? stage.source : null;
  useEffect(() => () => void backup?.release().catch(showFailure), [backup]);

  const pick = (): void =>
    act(async (library) => {
      const { signal } = (work.reading = new AbortController());
      const [source] = await pickFiles({ multiple: false });
      if (!source) return;
      const fileName = source.name;
      const onProgress = (count: number): void => {
        if (count % ENTRIES_A_REDRAW === 0) setStage({ name: 'reading', fileName, count });
      };
      onProgress(0);
      try {
        const { detectBackup } = await import('../../core/backup/detect');
        const isBackup = await detectBackup(source);
        throwIfCancelled(signal);
        if (isBackup) return setStage({ name: 'backup', source });
        const { planImport } = await import('../../core/import/plan-import');
        setStage({
          name: 'preview',
          fileName,
          plan: await planImport(library, source, { signal, onProgress }),
        });
      } catch (error) {
        setStage(hasCode(error, 'cancelled') ? { name: 'start' } : { name: 'refused', error });
      }
      await source.release();
    });

  const confirm = (plan: ImportPlan): void =>
    act(async (library) => {
      const { signal } = (work.importing = createStopper(library));
      const onProgress = (count: number): void =>
        setStage({ name: 'importing', total: plan.links.length, count });
      onProgress(0);
      try {
        const { runImport } = await import('../../core/import/run-import');
        const report = await runImport(library, plan, { signal, onProgress });
        if (!work.hasLeft) setStage({ name: 'report', plan, report });
        else if (report.failure) showFailure(report.failure);
        else if (!signal.aborted) showToast(`Imported ${countOf(report.imported, 'link')}`);
      } catch (error) {
        if (work.hasLeft) throw error;
        setStage({ name: 'refused', error });
      }
    });

  function cancel(): void {
    work.reading?.abort();
    work.importing?.abort();
  }

  return { stage, pick, confirm, cancel, startOver };
}
