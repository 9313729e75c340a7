import { useToday } from '@/contexts/TodayContext';
import { formatRecentDate } from '@/lib/format/dates';
import { toDeviceDate } from '@/lib/time';
import { useLocale, useSetting } from './useSettings';

export function useLastBackupLabel(): string {
  const lastBackupAt = useSetting('lastBackupAt');
  const locale = useLocale();
  const today = useToday();
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${formatRecentDate(toDeviceDate(lastBackupAt), today, locale)}`;
}
