import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/Progress';
import { ListCell } from '@/components/Screen';
import { useImportStatus } from '@/hooks/useHealthImport';
import { useLocale } from '@/hooks/useSettings';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { useImportProblem } from './useImportProblem';

/** A smaller import ends before a banner could be read. */
const MIN_REPORTED_COUNT = 30;

/** Shows the progress of a long import, or why the last one failed, above the existing rows. */
export function ImportBanner(): ReactNode {
  const status = useImportStatus();
  const problem = useImportProblem();
  const locale = useLocale();

  if (problem)
    return (
      <ListCell>
        <Notice icon="alert-circle" isError={status.state === 'failed'} {...problem} />
      </ListCell>
    );
  if (status.state === 'readingWorkouts' && status.workoutCount >= MIN_REPORTED_COUNT) {
    const message = `${formatCount(status.workoutCount, 'workout', locale)} so far`;
    return (
      <ListCell>
        <Notice icon="download" title="Importing your history" message={message} />
      </ListCell>
    );
  }
  if (status.state !== 'readingDetails' || status.totalCount < MIN_REPORTED_COUNT) return null;

  const { completedCount, totalCount } = status;
  const message = `${formatNumber(completedCount, locale)} of ${formatCount(totalCount, 'workout', locale)}`;
  return (
    <ListCell>
      <Notice icon="download" title="Adding routes and heart rate" message={message}>
        <ProgressBar label="Import progress" fraction={completedCount / totalCount} />
      </Notice>
    </ListCell>
  );
}
