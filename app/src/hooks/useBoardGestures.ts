import { boardRatio } from '@pleat/core/canvas/board';
import { adjustPiece, degreesOf, pieceAt, pulledByHandle, type Adjustment } from '@pleat/core/canvas/placement';
import type { OutfitItem } from '@pleat/core/records/outfit';
import { useEffect } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Board } from './useBoard.ts';

export type BoardGestures = {
  liveItems: SharedValue<OutfitItem[]>;
  liveSelectedId: SharedValue<string | null>;
  onBoard: ComposedGesture;
  onHandle: PanGesture;
};

const dragSlop = 6;
const slowestTapMs = 3000;

/** Gestures change a copy of the board on the UI thread. React hears of it once, when the last finger lifts. */
export const useBoardGestures = ({ items, selectedId, select, settle }: Board, width: number): BoardGestures => {
  const liveItems = useSharedValue(items);
  const liveSelectedId = useSharedValue(selectedId);
  const itemsBeforePull = useSharedValue(items);
  const grabbedId = useSharedValue<string | null>(null);
  const running = useSharedValue(0);

  useEffect(() => {
    if (running.get() > 0) return;
    liveItems.set(items);
    liveSelectedId.set(selectedId);
  }, [items, selectedId, liveItems, liveSelectedId, running]);

  const start = (): void => {
    'worklet';
    running.set(running.get() + 1);
    liveSelectedId.set(grabbedId.get() ?? liveSelectedId.get());
  };
  const adjust = (pieceId: string | null, by: Adjustment): void => {
    'worklet';
    liveItems.set(adjustPiece(liveItems.get(), pieceId, by));
  };
  const report = (): void => {
    'worklet';
    scheduleOnRN(settle, liveItems.get(), liveSelectedId.get());
  };
  const end = (): void => {
    'worklet';
    running.set(running.get() - 1);
    if (running.get() === 0) report();
  };

  const drag = Gesture.Pan()
    .minDistance(dragSlop)
    .averageTouches(true)
    .onBegin((touch) => grabbedId.set(pieceAt(liveItems.get(), touch, width, liveSelectedId.get())))
    .onChange(({ changeX, changeY }) => {
      adjust(grabbedId.get(), { dx: changeX / width, dy: (changeY * boardRatio) / width });
    });
  // Two fingers work anywhere on the board, since a small piece has no room for them.
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => adjust(liveSelectedId.get(), { grow: scaleChange }));
  const twist = Gesture.Rotation().onChange(({ rotationChange }) => {
    adjust(liveSelectedId.get(), { turn: degreesOf(rotationChange) });
  });
  const tap = Gesture.Tap()
    .maxDistance(dragSlop * 2)
    .maxDuration(slowestTapMs)
    .onStart((touch) => scheduleOnRN(select, pieceAt(liveItems.get(), touch, width, null)));

  const onHandle = Gesture.Pan()
    .minDistance(0)
    .onStart(() => itemsBeforePull.set(liveItems.get()))
    .onUpdate(({ translationX: x, translationY: y }) => {
      const id = liveSelectedId.get();
      liveItems.set(
        itemsBeforePull.get().map((item) => (item.pieceId === id ? pulledByHandle(item, { x, y }, width) : item)),
      );
    })
    .onEnd(report);

  const moves = [drag, pinch, twist].map((gesture) => gesture.onStart(start).onEnd(end));
  return { liveItems, liveSelectedId, onBoard: Gesture.Race(Gesture.Simultaneous(...moves), tap), onHandle };
};
