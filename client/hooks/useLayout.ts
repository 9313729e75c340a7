import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MAX_DENSE_FONT_SCALE } from '@/constants/theme';
import type { Size } from '@/lib/route/projection';

const COMPACT_WIDTH = 360;

/** Returns a view's size, null until its first layout, and the handler for its `onLayout`. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A covered screen can report no size; keeping the last one avoids a flash on return.
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }
  return [size, handleLayout];
}

/** True on a narrow phone, or when large text leaves as little room. */
export function useIsCompact(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().width / fontScale < COMPACT_WIDTH;
}

/** True when text is too large for the layouts that put several figures side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_DENSE_FONT_SCALE;
}
