import type { ReactNode } from 'react';
import { Highlight, TitledCard } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column, WrappingRow } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import { pluralizeNoun } from '@/lib/format/numbers';
import { formatRecord } from '@/lib/format/records';
import type { PersonalRecord } from '@/types/personalRecord';

export function RecordsCard({ records }: { records: PersonalRecord[] }): ReactNode {
  const locale = useLocale();
  if (records.length === 0) return null;
  return (
    <Highlight>
      <TitledCard icon="award" title={pluralizeNoun(records.length, 'Personal record')}>
        <Column $gap={4}>
          {records
            .map((record) => formatRecord(record, locale))
            .map(({ label, ...quantity }) => (
              <WrappingRow key={label} accessible $gap={8} $justify="space-between">
                <Text variant="small" color="textMuted">
                  {label}
                </Text>
                <Figure {...quantity} variant="bodyStrong" />
              </WrappingRow>
            ))}
        </Column>
      </TitledCard>
    </Highlight>
  );
}
