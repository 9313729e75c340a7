import { getFitGarminProductDisplayName } from 'fit-file-parser';
import type { RefusalCode } from '../refusals';
import type { FitMessage } from './messages';

type FileId = FitMessage<'file_id'>;

/** Names the kind of a FIT file that is not a recorded activity. */
export function getFileTypeRefusal({ type }: FileId = {}): RefusalCode | undefined {
  switch (type) {
    case undefined:
    case 'activity':
    case 'activity_summary':
      return undefined;
    case 'course':
    case 'segment':
      return 'course';
    case 'workout':
    case 'schedules':
      return 'plannedWorkout';
    case 'device':
    case 'settings':
    case 'sport':
      return 'settings';
    case 'monitoring_a':
    case 'monitoring_b':
    case 'monitoring_daily':
    case 'weight':
    case 'blood_pressure':
      return 'healthData';
    default:
      return 'noWorkout';
  }
}

export function getDeviceName({ manufacturer, product, product_name }: FileId = {}): string | null {
  if (product_name) return product_name;
  if (typeof manufacturer !== 'string' || manufacturer === 'development') return null;
  const garminModel = manufacturer === 'garmin' ? getFitGarminProductDisplayName(product) : null;
  if (garminModel) return `Garmin ${garminModel}`;
  return manufacturer.replace(/_/g, ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}
