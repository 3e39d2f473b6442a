import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import type { TransferOptions } from '../core/files/store-source';

export interface Transfer {
  title: string;
  doneBytes: number;
  totalBytes: number;
  canceller: AbortController;
}

type RunTransfer = <Result>(
  title: string,
  files: readonly { sizeBytes: number | null }[],
  work: (options: TransferOptions) => Promise<Result>,
) => Promise<Result>;

export const transfersAtom = atom<Transfer[]>([]);

/** Runs a copy into or out of the library. A slow one shows its progress, with a way to cancel. */
export function useTransfer(): RunTransfer {
  const setTransfers = useSetAtom(transfersAtom);
  return useCallback<RunTransfer>(
    async (title, files, work) => {
      const canceller = new AbortController();
      const totalBytes = files.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0);
      const onProgress = (doneBytes: number): void =>
        setTransfers((all) => all.map((one) => (one.canceller === canceller ? { ...one, doneBytes } : one)));
      if (files.length > 0) setTransfers((all) => [...all, { title, doneBytes: 0, totalBytes, canceller }]);
      try {
        return await work({ signal: canceller.signal, onProgress });
      } finally {
        setTransfers((all) => all.filter((one) => one.canceller !== canceller));
      }
    },
    [setTransfers],
  );
}
