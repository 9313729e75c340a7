import type {
  Geofence,
  LocationAccess,
  LocationService,
  PositionResult,
} from '@/platform/location/types';
import { SAMPLE_LOCATIONS } from '../sampleData/locations';

export class FakeLocation implements LocationService {
  maxGeofenceCount = 20;
  access: LocationAccess = 'notRequested';
  /** What a request for background access changes `notRequested` or `foreground` to. */
  requestOutcome: LocationAccess = 'always';
  positionResult: PositionResult = { status: 'found', position: SAMPLE_LOCATIONS.home };
  geofences: Geofence[] = [];

  getAccess(): Promise<LocationAccess> {
    return Promise.resolve(this.access);
  }

  requestForegroundAccess(): Promise<LocationAccess> {
    if (this.access === 'notRequested')
      this.access = this.requestOutcome === 'always' ? 'foreground' : this.requestOutcome;
    return this.getAccess();
  }

  async requestBackgroundAccess(): Promise<LocationAccess> {
    if ((await this.requestForegroundAccess()) === 'foreground') this.access = this.requestOutcome;
    return this.access;
  }

  /** Stands in for a user who grants access in the system's settings. */
  openSettings(): Promise<void> {
    this.access = 'always';
    return Promise.resolve();
  }

  getCurrentPosition(): Promise<PositionResult> {
    return Promise.resolve(this.positionResult);
  }

  setGeofences(geofences: Geofence[]): Promise<void> {
    this.geofences = geofences;
    return Promise.resolve();
  }
}
