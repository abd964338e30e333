import { useCallback, useMemo, useRef, useState } from 'react';

export interface SheetController {
  isVisible: boolean;
  open: () => void;
  close: () => void;
  /** Runs `callback` once the sheet has left. iOS cannot navigate or present another sheet before that. */
  closeThen: (callback: () => void) => void;
  /** Called by Sheet. */
  handleHidden: () => void;
}

export function useSheet(): SheetController {
  const [isVisible, setIsVisible] = useState(false);
  const pendingCallback = useRef<() => void>(undefined);

  const open = useCallback(() => {
    // A sheet that reopens while it is leaving never reports that it has left.
    pendingCallback.current = undefined;
    setIsVisible(true);
  }, []);
  const close = useCallback(() => setIsVisible(false), []);
  const closeThen = useCallback((callback: () => void) => {
    pendingCallback.current = callback;
    setIsVisible(false);
  }, []);
  const handleHidden = useCallback(() => {
    const callback = pendingCallback.current;
    pendingCallback.current = undefined;
    callback?.();
  }, []);

  return useMemo(
    () => ({ isVisible, open, close, closeThen, handleHidden }),
    [isVisible, open, close, closeThen, handleHidden],
  );
}
