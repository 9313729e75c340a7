import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Highlight, TitledCard } from '@/components/Card';
import { Figure, FigureRow } from '@/components/Figure';
import { IconLabel } from '@/components/IconLabel';
import { Column, Divider } from '@/components/Layout';
import { Notice, type NoticeProps } from '@/components/Notice';
import { ListCell } from '@/components/Screen';
import { useLocale } from '@/hooks/useSettings';
import { formatCount, formatNumber, pluralizeNoun } from '@/lib/format/numbers';
import type { LabelledQuantity } from '@/lib/format/workoutFigures';
import type { FileResult } from '@/services/fileImport/importFiles';
import type { StoreResult } from '@/services/recordings/storeRecording';

/** Returns what the user should know about a file, or nothing for one that imported cleanly. */
function listNotices(result: FileResult): NoticeProps[] {
  const title = result.name;
  if ('refusal' in result)
    return [{ icon: 'x-circle', isError: true, title, message: result.refusal }];
  if (result.outcomes.includes('deletedByUser')) {
    const message =
      'You deleted this workout earlier. To allow it again, use Re-import in Settings.';
    return [{ icon: 'trash-2', title, message }];
  }
  if (!result.isRecovered) return [];
  return [
    {
      icon: 'alert-circle',
      title,
      message: 'This file is damaged. Laurel kept the part it could read.',
    },
  ];
}

function renderNotice({ item }: { item: NoticeProps }): ReactElement {
  return (
    <ListCell>
      <Notice {...item} />
    </ListCell>
  );
}

export function ImportSummary({
  results,
  totalCount,
}: {
  results: FileResult[];
  totalCount: number;
}): ReactNode {
  const locale = useLocale();
  const readResults = results.filter((result) => 'outcomes' in result);
  const outcomes = readResults.flatMap((result) => result.outcomes);
  const isComplete = results.length === totalCount;
  const createFigure = (label: string, count: number): LabelledQuantity => ({
    label,
    value: formatNumber(count, locale),
  });
  const countOutcomes = (outcome: StoreResult['outcome']): number =>
    outcomes.filter((other) => other === outcome).length;
  const addedCount = countOutcomes('added');
  const recoveredCount = readResults.filter(({ isRecovered }) => isRecovered).length;

  const summary = (
    <ListCell>
      <Highlight>
        <TitledCard
          icon={isComplete ? 'check-circle' : 'stop-circle'}
          title={isComplete ? 'Import finished' : 'Import stopped'}
          accessory={formatCount(results.length, 'file', locale)}
        >
          <Column accessible role="group" aria-label={`Added: ${addedCount}`}>
            <Figure
              variant="hero"
              value={formatNumber(addedCount, locale)}
              unit={`${pluralizeNoun(addedCount, 'workout')} added`}
            />
          </Column>
          <Divider />
          <FigureRow
            variant="figure"
            figures={[
              createFigure('Merged', countOutcomes('merged')),
              createFigure('Refused', results.length - readResults.length),
              createFigure('Already there', countOutcomes('alreadyStored')),
            ]}
          />
          {recoveredCount > 0 && (
            <IconLabel
              icon="alert-circle"
              label={`Includes ${formatCount(recoveredCount, 'partly recovered file', locale)}`}
            />
          )}
        </TitledCard>
      </Highlight>
    </ListCell>
  );
  return (
    <FlashList
      data={results.flatMap(listNotices)}
      renderItem={renderNotice}
      ListHeaderComponent={summary}
    />
  );
}
