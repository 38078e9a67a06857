import type { DeviceFix } from '@/domain/fix';
import type { Coordinate } from '@/domain/geodesy';
import type {
  BackgroundUpdateOptions,
  LocationPermission,
  LocationService,
} from '@/services/location';
import type { Clock } from '@/services/system';

/** The Beli Rzav valley on Tara. */
export const DEFAULT_POSITION: Coordinate = { lat: 43.874, lon: 19.411 };

export interface FakeLocationService extends LocationService {
  permission: LocationPermission;
  /** The user's answer when `permission` is undetermined and the app requests it. */
  permissionAnswer: LocationPermission;
  isServiceEnabled: boolean;
  hasSignal: boolean;
  position: Coordinate;
  altitudeM: number | null;
  accuracyM: number;
  lastKnownFix: DeviceFix | null;
  /** The options of the running location task, or null while it is stopped. */
  backgroundUpdates: BackgroundUpdateOptions | null;
  /** The location task's body. An entry sets it, as the phone's entry defines the task. */
  taskHandler: ((fixes: DeviceFix[]) => Promise<void>) | null;
  readonly watchers: Set<(fix: DeviceFix) => void>;
  /**
   * Delivers a fix at `position` and the clock's time to the watchers and the running task, and
   * awaits the task. Nothing is delivered without permission, location services or a signal.
   */
  emitFix(overrides?: Partial<DeviceFix>): Promise<void>;
}

export function createFakeLocationService(clock: Clock): FakeLocationService {
  function isGranted(): boolean {
    return location.permission === 'precise' || location.permission === 'approximate';
  }

  function requirePermission(): void {
    if (!isGranted()) throw new Error(`Location permission is ${location.permission}`);
  }

  const location: FakeLocationService = {
    permission: 'precise',
    permissionAnswer: 'precise',
    isServiceEnabled: true,
    hasSignal: true,
    position: DEFAULT_POSITION,
    altitudeM: 812,
    accuracyM: 4,
    lastKnownFix: null,
    backgroundUpdates: null,
    taskHandler: null,
    watchers: new Set(),
    async emitFix(overrides) {
      if (!isGranted() || !location.isServiceEnabled || !location.hasSignal) return;
      const fix: DeviceFix = {
        ...location.position,
        altitudeM: location.altitudeM,
        altitudeDatum: 'meanSeaLevel',
        accuracyM: location.accuracyM,
        speedMps: 0,
        epochMs: clock.getEpochMs(),
        ...overrides,
      };
      location.lastKnownFix = fix;
      location.watchers.forEach((onFix) => onFix(fix));
      if (location.backgroundUpdates) await location.taskHandler?.([fix]);
    },
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'undetermined') location.permission = location.permissionAnswer;
      return location.permission;
    },
    isEnabled: async () => location.isServiceEnabled,
    async startBackgroundUpdates(options) {
      requirePermission();
      if (!location.isServiceEnabled) throw new Error('Location services are disabled');
      location.backgroundUpdates = options;
    },
    async stopBackgroundUpdates() {
      location.backgroundUpdates = null;
    },
    async watchFixes(onFix) {
      requirePermission();
      const watcher = (fix: DeviceFix): void => onFix(fix);
      location.watchers.add(watcher);
      return () => void location.watchers.delete(watcher);
    },
    async getLastKnownFix() {
      requirePermission();
      return location.lastKnownFix;
    },
  };
  return location;
}
