import type { ReactNode } from 'react';
import { OutOfSight } from '../../ui/OutOfSight';
import { useHasWaited } from '../../ui/use-has-waited';
import { SamplePage } from './SamplePage';

/** By then the Dashboard is drawn. */
const DELAY_MS = 500;

/** Starts the web engine and loads the font after launch, so that the first article does not wait for them. */
export function ReaderWarmUp(): ReactNode {
  if (!useHasWaited(DELAY_MS)) return null;
  return (
    <OutOfSight>
      <SamplePage label="Reader warm-up" />
    </OutOfSight>
  );
}
