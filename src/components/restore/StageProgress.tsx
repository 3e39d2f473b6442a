import type { ReactNode } from 'react';
import type { Progress, Stage } from '../../core/backup/task';
import { TaskProgress } from '../../ui/TaskProgress';

const STAGES: Record<Stage, string> = {
  writing: 'Writing the backup',
  saving: 'Saving the backup',
  opening: 'Opening the backup',
  checking: 'Checking the backup',
  comparing: 'Comparing it with your library',
  'restoring-files': 'Restoring files',
  'restoring-items': 'Restoring items',
};

export function StageProgress({ stage, share, onStop }: Progress & { onStop: () => unknown }): ReactNode {
  return <TaskProgress label={STAGES[stage]} value={share} onStop={onStop} />;
}
