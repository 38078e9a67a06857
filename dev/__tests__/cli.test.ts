import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directoryPath = fs.mkdtempSync(path.join(tmpdir(), 'bombina-cli-'));

const FIX_HEADER = 'elapsedS,lat,lon,altitudeM,accuracyM,speedMps';
/** Two steps of 0.001° north, which are 111.2 m each. */
const FIX_ROWS = ['0,44,20,80,4,1.2', '90,44.001,20,80,4,1.2', '180,44.002,20,,4,'];
const FOREIGN_KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>Bara</name>
  <Point><coordinates>20.5,44.8</coordinates></Point></Placemark></kml>`;

beforeAll(() => {
  const files = {
    'fixes.csv': [FIX_HEADER, ...FIX_ROWS].join('\n'),
    'bad-fixes.csv': `${FIX_HEADER}\n0,north,20,80,4,1`,
    'foreign.kml': FOREIGN_KML,
  };
  for (const [name, text] of Object.entries(files))
    fs.writeFileSync(path.join(directoryPath, name), text);
});

afterAll(() => fs.rmSync(directoryPath, { recursive: true }));

function runCli(commandLine: string) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/cli.ts', ...commandLine.split(' ')],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: directoryPath } },
  );
  return { status, output: JSON.parse(stdout), stderr };
}

test('replay prints what the recorder stored', () => {
  expect(runCli('replay fixes.csv').output).toEqual({
    trackPointCount: 3,
    segmentCount: 1,
    distanceM: expect.closeTo(222.4, 1),
  });
});

test('replay names the bad cell of a fixes file', () => {
  expect(runCli('replay bad-fixes.csv')).toMatchObject({
    output: { errorCode: 'cli.invalidFixFile' },
    stderr: expect.stringContaining('Row 1, column lat'),
  });
});

test('restore returns the finds of an import that was exported as a backup', () => {
  const imported = runCli(
    'import foreign.kml --include-foreign --export backup --output backup.zip',
  );
  expect(imported.output).toMatchObject({ findCount: 1, finds: [{ lat: 44.8, lon: 20.5 }] });
  expect(runCli('restore backup.zip').output).toEqual(imported.output);
});

test('a refused file prints only its error code and exits 1', () => {
  const { status, output } = runCli('import fixes.csv');
  expect({ status, output }).toEqual({
    status: 1,
    output: { errorCode: expect.stringMatching(/^import\./) },
  });
});

test('--export without --output is a usage error', () => {
  expect(runCli('import foreign.kml --export csv').output).toEqual({ errorCode: 'cli.usage' });
});
