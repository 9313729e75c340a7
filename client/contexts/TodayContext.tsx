import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { MS_PER_MINUTE, toDeviceDate } from '@/lib/time';
import type { LocalDate, Timestamp } from '@/types/time';

const CurrentTimeContext = createContext<Timestamp | null>(null);
const TodayContext = createContext<LocalDate | null>(null);

export function TodayProvider({
  getCurrentTime,
  children,
}: PropsWithChildren<{ getCurrentTime: () => Timestamp }>): ReactNode {
  const [currentTime, setCurrentTime] = useState(getCurrentTime);
  useForegroundEffect(() => setCurrentTime(getCurrentTime()));
  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(getCurrentTime()), MS_PER_MINUTE);
    return () => clearInterval(interval);
  }, [getCurrentTime]);
  return (
    <CurrentTimeContext value={currentTime}>
      <TodayContext value={toDeviceDate(currentTime)}>{children}</TodayContext>
    </CurrentTimeContext>
  );
}

/** The phone's date. It follows midnight, also while the app stays open. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}

/** Updates once a minute. */
export function useCurrentTime(): Timestamp {
  return useRequiredContext(CurrentTimeContext, 'TodayProvider');
}
