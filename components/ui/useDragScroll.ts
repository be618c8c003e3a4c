import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, type View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** Where the finger is on the screen, and which way its row is going: 0 if it can go no further. */
export type Drag = () => { fingerY: number; direction: number };

/** What a `DragList` needs of the page that it stands in. `offset` moves only during drags. */
export type DragPage = { offset: SharedValue<number>; onDrag: (drag: Drag | undefined) => void };

const EDGE = 72;
const FRAME_MS = 16;
const LONGEST_STEP = 12;

// The library also hands its offset to a FlatList, which a browser would try to animate, and throw.
const unanimated = (shared: SharedValue<number>): SharedValue<number> =>
  ({
    shared,
    get value() {
      return shared.get();
    },
  }) as Partial<SharedValue<number>> as SharedValue<number>;

/** Scrolls a list while one of its rows is held near the top or the bottom of its frame. */
export function useDragScroll<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  frame: RefObject<View | null>,
): { page: DragPage; isDragging: boolean; noteScroll: (to: number) => void } {
  const scrolledTo = useRef(0);
  const noteScroll = useCallback((to: number) => void (scrolledTo.current = to), []);
  const offset = useSharedValue(0);
  const [drag, setDrag] = useState<Drag>();
  const page = useMemo(
    (): DragPage => ({
      offset: Platform.OS === 'web' ? unanimated(offset) : offset,
      onDrag: (next) => setDrag(() => next),
    }),
    [offset],
  );

  useEffect(() => {
    if (!drag) return;
    const start = scrolledTo.current - offset.get();
    const follow = (top: number, bottom: number): void => {
      offset.set(scrolledTo.current - start);
      const { fingerY, direction } = drag();
      const depth = 1 - (direction < 0 ? fingerY - top : bottom - fingerY) / EDGE;
      const step = direction * Math.ceil(LONGEST_STEP * clamp(depth, 0, 1));
      if (step !== 0)
        list.current?.scrollToOffset({
          offset: Math.max(0, scrolledTo.current + step),
          animated: false,
        });
    };
    const timer = setInterval(
      () =>
        frame.current?.measure((_x, _y, _width, height, _pageX, top) => follow(top, top + height)),
      FRAME_MS,
    );
    return () => clearInterval(timer);
  }, [drag, frame, list, offset]);

  return { page, isDragging: drag !== undefined, noteScroll };
}
