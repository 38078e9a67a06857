import { MS_PER_SECOND } from '@/domain/timestamp';

import { offsetCoordinate, WALKING_SPEED_MPS } from '../fakes/movement';
import type { FakeServices } from '../fakes/services';
import type { DeviceController } from './device-controller';

const SPEED_MPS_BY_MOVEMENT = { walk: WALKING_SPEED_MPS, drive: 6, still: 0 };

/** A path that winds north-east with bends of three sizes. */
function getBearingDeg(travelledM: number): number {
  return (
    35 +
    60 * Math.sin(travelledM / 170) +
    45 * Math.sin(travelledM / 41) +
    12 * Math.sin(travelledM / 7)
  );
}

export interface Simulator {
  /** Stops emitting fixes while `task` emits its own. */
  suspendDuring(task: () => Promise<void>): Promise<void>;
}

/** Moves the fake receiver and emits a fix per simulated second while the app listens for fixes. */
export function startSimulator(
  { clock, location }: FakeServices,
  controller: DeviceController,
): Simulator {
  let travelledM = 0;
  let isSuspended = false;

  async function simulateSecond(): Promise<void> {
    const { movement, timeScale } = controller.getSettings();
    const realDurationMs = Math.round(MS_PER_SECOND / timeScale);
    if (!isSuspended && (location.backgroundUpdates || location.watchers.size > 0)) {
      const speedMps = SPEED_MPS_BY_MOVEMENT[movement];
      travelledM += speedMps;
      location.position = offsetCoordinate(location.position, speedMps, getBearingDeg(travelledM));
      clock.advance(MS_PER_SECOND - realDurationMs);
      await location.emitFix({ speedMps });
    }
    setTimeout(simulateSecond, realDurationMs);
  }

  void simulateSecond();
  return {
    suspendDuring(task) {
      isSuspended = true;
      return task().finally(() => (isSuspended = false));
    },
  };
}
