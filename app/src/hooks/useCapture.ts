import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useDevice } from './useDevice.ts';

const patienceMs = 10_000;

/** Captures the view as a PNG once it is `ready`. `onDone` is called once, with null after a failure or a long wait. */
export const useCapture = (ready: boolean, onDone: (uri: string | null) => unknown): RefObject<View | null> => {
  const { reportError } = useDevice();
  const view = useRef<View>(null);
  const done = useRef(false);

  const finish = useEffectEvent((uri: string | null) => {
    if (done.current || !view.current) return;
    done.current = true;
    onDone(uri);
  });

  useEffect(() => {
    const deadline = setTimeout(() => finish(null), patienceMs);
    return () => clearTimeout(deadline);
  }, []);

  useEffect(() => {
    if (!ready) return;
    // What has loaded is painted with the next frame.
    const frame = requestAnimationFrame(() => {
      captureRef(view, { format: 'png', result: 'data-uri' }).then(
        (uri) => finish(uri),
        (error: unknown) => {
          reportError(error, { area: 'capture' });
          finish(null);
        },
      );
    });
    return () => cancelAnimationFrame(frame);
  }, [ready, reportError]);

  return view;
};
