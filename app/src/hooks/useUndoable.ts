import { isEqual } from 'es-toolkit';
import { useState } from 'react';

export type Undoable<T> = {
  value: T;
  /** One step to undo, unless nothing changes. */
  change: (next: (value: T) => T) => void;
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
};

type Step<T> = { value: T; earlier?: Step<T>; later?: Step<T> };

export const useUndoable = <T>(initial: T): Undoable<T> => {
  const [step, setStep] = useState<Step<T>>({ value: initial });
  return {
    value: step.value,
    change: (next) =>
      setStep((now) => {
        const value = next(now.value);
        return isEqual(value, now.value) ? now : { value, earlier: now };
      }),
    canUndo: step.earlier !== undefined,
    canRedo: step.later !== undefined,
    undo: () => setStep((now) => (now.earlier ? { ...now.earlier, later: now } : now)),
    redo: () => setStep((now) => now.later ?? now),
  };
};
