import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Pager } from '@/components/Pager';
import { PageStepper } from '@/components/PageStepper';
import { QueryContent } from '@/components/QueryContent';
import { Gutter } from '@/components/Screen';
import { useRecap } from '@/hooks/useStatistics';
import type { Recap } from '@/services/statistics/loadRecap';
import { RecapHeader } from './RecapHeader';
import { RecapPage } from './RecapPage';
import { RECAP_PAGES, type RecapPageDefinition } from './recapPages';
import { ShareCard } from './ShareCard';

const PAGE_STYLE = { flexGrow: 1 };

export function RecapStory({
  year,
  onYearChange,
}: {
  year: number;
  onYearChange: (year: number) => void;
}): ReactNode {
  const query = useRecap(year);
  const [pageIndex, setPageIndex] = useState(0);
  const [sharedPage, setSharedPage] = useState<RecapPageDefinition>();

  function renderStory(recap: Recap | null): ReactNode {
    if (!recap)
      return (
        <EmptyState
          icon="calendar"
          title="Nothing recorded this year"
          message="Your recap builds itself as you train."
        />
      );
    return (
      <>
        {sharedPage && (
          <ShareCard page={sharedPage} recap={recap} onFinish={() => setSharedPage(undefined)} />
        )}
        <Pager
          items={RECAP_PAGES}
          getKey={({ title }) => title}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
          renderPage={(page, isCurrent, size) => (
            <ScrollView tabIndex={isCurrent ? 0 : -1} contentContainerStyle={PAGE_STYLE}>
              <RecapPage page={page} recap={recap} size={size} />
            </ScrollView>
          )}
        />
        <Gutter>
          <PageStepper
            unitName="page"
            onPrevious={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
            onNext={
              pageIndex < RECAP_PAGES.length - 1 ? () => setPageIndex(pageIndex + 1) : undefined
            }
          >
            <Button
              variant="outline"
              icon="share"
              label="Share"
              isBusy={sharedPage !== undefined}
              onPress={() => setSharedPage(RECAP_PAGES[pageIndex])}
            />
          </PageStepper>
        </Gutter>
      </>
    );
  }

  return (
    <>
      <RecapHeader
        year={year}
        onYearChange={onYearChange}
        pageIndex={pageIndex}
        pageCount={query.data ? RECAP_PAGES.length : 0}
      />
      {query.isSuccess ? (
        renderStory(query.data)
      ) : (
        <Gutter>
          <QueryContent query={query} skeletonHeights={[28, 280, 56, 120]}>
            {() => null}
          </QueryContent>
        </Gutter>
      )}
    </>
  );
}
