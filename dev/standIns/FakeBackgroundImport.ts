import type { BackgroundImport } from '@/platform/background/types';

export class FakeBackgroundImport implements BackgroundImport {
  isRegistered = false;

  registerTask(): Promise<void> {
    this.isRegistered = true;
    return Promise.resolve();
  }

  unregisterTask(): Promise<void> {
    this.isRegistered = false;
    return Promise.resolve();
  }
}
