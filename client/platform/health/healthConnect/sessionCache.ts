import { readRecord } from 'react-native-health-connect';
import type { Timestamp } from '@/types/time';
import { isMissingRecordError } from './errors';
import { castSession, type Session } from './session';

const MAX_AGE_MS = 10_000;

interface SessionCache {
  /** Returns null when Health Connect has no session with this id. */
  getSession(id: string): Promise<Session | null>;
  clear(): void;
}

async function readSession(id: string): Promise<Session | null> {
  try {
    return castSession(await readRecord('ExerciseSession', id));
  } catch (error) {
    if (isMissingRecordError(error)) return null;
    throw error;
  }
}

/** Keeps the last session briefly, so that its totals, route and heart rate share one lookup. */
export function createSessionCache(getCurrentTime: () => Timestamp): SessionCache {
  let entry: { id: string; session: Session; expiresAt: Timestamp } | null = null;
  return {
    async getSession(id) {
      if (entry?.id === id && getCurrentTime() < entry.expiresAt) return entry.session;
      const session = await readSession(id);
      entry = session && { id, session, expiresAt: getCurrentTime() + MAX_AGE_MS };
      return session;
    },
    clear() {
      entry = null;
    },
  };
}
