export interface BackgroundImport {
  /** Schedules the periodic import. Idempotent. */
  registerTask(): Promise<void>;
  /** Idempotent. */
  unregisterTask(): Promise<void>;
}
