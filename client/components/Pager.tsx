import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { useMeasuredSize } from '@/hooks/useLayout';
import { clampValue } from '@/lib/collections';
import type { Size } from '@/lib/route/projection';
import { Fill } from './Layout';

interface PagerProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (item: Item, isCurrent: boolean, size: Size) => ReactNode;
}

function SizedPager<Item>({
  items,
  getKey,
  pageIndex,
  onPageChange,
  renderPage,
  size,
}: PagerProps<Item> & { size: Size }): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const [initialIndex] = useState(pageIndex);
  const scrolledIndexRef = useRef(pageIndex);

  useEffect(() => {
    // A swipe has already scrolled; only a change from a button has to.
    if (scrolledIndexRef.current === pageIndex) return;
    scrolledIndexRef.current = pageIndex;
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }, [pageIndex]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = clampValue(
      Math.round(nativeEvent.contentOffset.x / size.width),
      0,
      items.length - 1,
    );
    if (index === scrolledIndexRef.current) return;
    scrolledIndexRef.current = index;
    onPageChange(index);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={getKey}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: size.width, offset: size.width * index })}
      onScroll={handleScroll}
      renderItem={({ item, index }) => (
        <View style={size} aria-hidden={index !== pageIndex}>
          {renderPage(item, index === pageIndex, size)}
        </View>
      )}
    />
  );
}

/** Swipeable pages that fill the available space. */
export function Pager<Item>(props: PagerProps<Item>): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <Fill onLayout={handleLayout}>
      {size && <SizedPager key={size.width} {...props} size={size} />}
    </Fill>
  );
}
