import { DrizzleQueryError } from 'drizzle-orm';

export function logError(error: unknown): void {
  // A query error's own message holds the bound values, which are the user's data.
  console.error(error instanceof DrizzleQueryError ? error.cause : error);
}
