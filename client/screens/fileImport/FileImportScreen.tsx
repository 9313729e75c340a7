import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useOpenTimeline } from '@/hooks/useAppNavigation';
import { useDeviceAction, useDiaryMutation } from '@/hooks/useDiaryQuery';
import { EMPTY_FILTER } from '@/lib/workoutFilter';
import type { PickedDocument } from '@/platform/files/types';
import { importFiles } from '@/services/fileImport/importFiles';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';

interface ImportRequest {
  pickedDocuments: PickedDocument[];
  controller: AbortController;
}

export function FileImportScreen(): ReactNode {
  const openTimeline = useOpenTimeline();
  const requestConfirmation = useConfirmation();
  const [{ completedCount, totalCount }, setProgress] = useState({
    completedCount: 0,
    totalCount: 1,
  });

  const fileImport = useDiaryMutation((diary, { pickedDocuments, controller }: ImportRequest) =>
    importFiles(diary, pickedDocuments, { signal: controller.signal, onProgress: setProgress }),
  );
  const picker = useDeviceAction(async ({ adapters }) => {
    const pickedDocuments = await adapters.documentPicker.pickDocuments({ allowsMultiple: true });
    if (pickedDocuments.length > 0)
      fileImport.mutate({ pickedDocuments, controller: new AbortController() });
  }, 'Your files couldn’t be opened.');

  const cancelImport = (): void => fileImport.variables?.controller.abort();
  usePreventRemove(fileImport.isPending, () =>
    requestConfirmation({
      title: 'Stop importing?',
      message: 'The workouts imported so far stay.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep importing',
      onConfirm: cancelImport,
    }),
  );

  const header = <StackHeader title="Import files" />;
  if (fileImport.isPending) {
    return (
      <Screen
        header={header}
        footer={<Button variant="outline" label="Cancel" onPress={cancelImport} />}
      >
        <ImportProgress completedCount={completedCount} totalCount={totalCount} />
      </Screen>
    );
  }
  if (fileImport.data) {
    const footer = (
      <>
        <Button label="Show timeline" onPress={() => openTimeline(EMPTY_FILTER)} />
        <Button
          isSmall
          variant="plain"
          label="Choose more files"
          isDisabled={picker.isPending}
          onPress={picker.mutate}
        />
      </>
    );
    return (
      <Screen isScrollable={false} header={header} footer={footer}>
        <ImportSummary results={fileImport.data} totalCount={totalCount} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Choose files" isBusy={picker.isPending} onPress={picker.mutate} />}
    >
      <EmptyState
        icon="download"
        title="Bring your history"
        message="From Garmin, Strava, Wahoo, Polar, Suunto, Coros or any app that exports workouts."
      />
      <ListCard>
        <ListRow icon="file" title="GPX, TCX and FIT" subtitle="One file or many, also as .gz" />
        <ListRow
          icon="package"
          title="A whole export"
          subtitle="Choose the zip as it is, such as Strava’s"
        />
        <ListRow
          icon="git-merge"
          title="No duplicates"
          subtitle="A workout you already have counts once"
        />
      </ListCard>
    </Screen>
  );
}
