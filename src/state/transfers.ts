import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import type { TransferOptions } from '../core/files/store-source';
import { createStopper } from './closing';
import { useLibrary } from './library';

export interface Transfer {
  title: string;
  doneBytes: number;
  totalBytes: number;
  stopper: AbortController;
}

type RunTransfer = <Result>(
  title: string,
  files: readonly { sizeBytes: number | null }[],
  work: (options: TransferOptions) => Promise<Result>,
) => Promise<Result>;

export const transfersAtom = atom<Transfer[]>([]);

/** Runs a copy into or out of the library. A slow one shows its progress, with a way to cancel. */
export function useTransfer(): RunTransfer {
  const library = useLibrary();
  const setTransfers = useSetAtom(transfersAtom);
  return useCallback<RunTransfer>(
    async (title, files, work) => {
      const stopper = createStopper(library);
      const totalBytes = files.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0);
      const onProgress = (doneBytes: number): void =>
        setTransfers((all) => all.map((one) => (one.stopper === stopper ? { ...one, doneBytes } : one)));
      if (files.length > 0) setTransfers((all) => [...all, { title, doneBytes: 0, totalBytes, stopper }]);
      try {
        return await work({ signal: stopper.signal, onProgress });
      } finally {
        setTransfers((all) => all.filter((one) => one.stopper !== stopper));
      }
    },
    [library, setTransfers],
  );
}
