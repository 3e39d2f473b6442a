import { useCallback, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { saveCode, type ScannedCode } from '../../core/capture/save-code';
import type { SaveOutcome } from '../../core/links/save-link';
import { feelSuccess } from '../../platform/haptics';
import { useAction } from '../../state/use-action';

/** A code that has been out of view for this long is being scanned again on purpose. */
const OUT_OF_VIEW_MS = 3000;

export interface Scan extends ScannedCode {
  outcome: SaveOutcome;
}

/** Saves each code once as it comes into view, though the camera reports it many times a second. */
export function useScanning(): { scan: Scan | undefined; takeCode: (code: ScannedCode) => void } {
  const act = useAction();
  const [scan, setScan] = useState<Scan>();
  const lastSeen = useRef(new Map<string, number>());

  const takeCode = useCallback(
    (code: ScannedCode) => {
      const isStillInView = Date.now() - (lastSeen.current.get(code.value) ?? 0) < OUT_OF_VIEW_MS;
      lastSeen.current.set(code.value, Date.now());
      if (isStillInView) return;
      act(async (library) => {
        const outcome = await saveCode(library, code);
        setScan((shown) => (shown?.outcome.itemId === outcome.itemId ? shown : { ...code, outcome }));
        AccessibilityInfo.announceForAccessibility('Code saved');
        feelSuccess();
      });
    },
    [act],
  );
  return { scan, takeCode };
}
