import { createPhaseMonitor, createTaskMonitor } from '../task-monitor';

let nowMs = 0;

beforeEach(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

it('reports progress once per time slice', async () => {
  const onProgress = jest.fn();
  const monitor = createTaskMonitor({ onProgress });

  await monitor.reachCheckpoint(0.1);
  nowMs += 100;
  await monitor.reachCheckpoint(0.2);
  await monitor.reachCheckpoint(0.3);

  expect(onProgress.mock.calls).toEqual([[0.2]]);
});

it('lets a waiting timer run after a time slice', async () => {
  const monitor = createTaskMonitor();
  const handleTimer = jest.fn();
  setTimeout(handleTimer, 0);

  nowMs += 100;
  await monitor.reachCheckpoint();

  expect(handleTimer).toHaveBeenCalled();
});

it('throws at the first checkpoint after an abort', async () => {
  const monitor = createTaskMonitor({ signal: AbortSignal.abort() });

  await expect(monitor.reachCheckpoint()).rejects.toMatchObject({ code: 'common.cancelled' });
});

it('scales the progress of a phase into its span', async () => {
  const monitor = { reachCheckpoint: jest.fn() };

  await createPhaseMonitor(monitor, 0.5, 1).reachCheckpoint(0.5);

  expect(monitor.reachCheckpoint).toHaveBeenCalledWith(0.75);
});
