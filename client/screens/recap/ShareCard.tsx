import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Wreath } from '@/components/Wreath';
import { useDeviceAction } from '@/hooks/useDiaryQuery';
import type { Recap } from '@/services/statistics/loadRecap';
import { createTemporaryDirectory } from '@/services/temporaryFiles';
import { RecapBackground } from './RecapBackground';
import { RecapPage } from './RecapPage';
import type { RecapPageDefinition } from './recapPages';

/** 9:16, the shape of a story. */
const CARD_SIZE = { width: 378, height: 672 };
const FOOTER_HEIGHT = 56;
const PAGE_SIZE = { ...CARD_SIZE, height: CARD_SIZE.height - 2 * FOOTER_HEIGHT };

// The card has to be mounted to be captured, so a parent of one point clips it out of sight.
const Clip = styled.View`
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
`;

interface ShareCardProps {
  page: RecapPageDefinition;
  recap: Recap;
  onFinish: () => void;
}

/** Renders a page as a branded picture, and shares it as soon as it is laid out. */
export function ShareCard({ page, recap, onFinish }: ShareCardProps): ReactNode {
  const viewRef = useRef<View>(null);
  const sharing = useDeviceAction(async ({ adapters }) => {
    const uri = `${await createTemporaryDirectory(adapters.fileSystem)}/laurel-recap-${recap.year}.png`;
    await adapters.sharing.captureView(viewRef, uri);
    await adapters.sharing.shareFile(uri, 'image/png');
  }, 'This page couldn’t be shared.');

  function handleLayout(): void {
    // Layout is reported before the native views are drawn.
    if (sharing.isIdle)
      requestAnimationFrame(() => sharing.mutate(undefined, { onSettled: onFinish }));
  }

  return (
    <Clip aria-hidden>
      <View
        ref={viewRef}
        collapsable={false}
        style={{ width: CARD_SIZE.width }}
        onLayout={handleLayout}
      >
        <RecapBackground style={{ minHeight: CARD_SIZE.height, paddingTop: 24 }}>
          <RecapPage page={page} recap={recap} size={PAGE_SIZE} />
          <Row $gap={4} $justify="center" style={{ height: FOOTER_HEIGHT }}>
            <Wreath size={28} />
            <Text variant="overline">LAUREL · {recap.year}</Text>
          </Row>
        </RecapBackground>
      </View>
    </Clip>
  );
}
