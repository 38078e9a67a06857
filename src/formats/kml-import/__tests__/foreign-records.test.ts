import { findSchema } from '@/domain/find';
import { transectSchema } from '@/domain/transect';

import { readKmlText } from '../../../../test/support/imports';
import {
  buildKml,
  buildLine,
  buildPoint,
  buildTimeStamp,
  IMPORT_TIME,
} from '../../../../test/support/kml';

const TIME_STAMP = buildTimeStamp('2026-05-09T08:24:00+02:00');

async function readPoints(content: string) {
  return (await readKmlText(buildKml(content))).groups.points;
}

async function readFind(content: string) {
  return (await readPoints(content)).finds[0].find;
}

async function readLines(content: string) {
  return (await readKmlText(buildKml(content))).groups.lines;
}

describe('a point', () => {
  test('becomes a valid incidental find of unknown species', async () => {
    const find = await readFind(buildPoint('Toad', TIME_STAMP, '19.41,43.87,812.5'));
    expect(findSchema.parse(find)).toMatchObject({
      transectId: null,
      speciesId: 'unknown',
      observedAt: '2026-05-09T08:24:00.000+02:00',
      lon: 19.41,
      lat: 43.87,
      altitudeM: 812.5,
    });
  });

  test('keeps its name, description and every form of data in the notes', async () => {
    const content = `${TIME_STAMP}<description><![CDATA[<b>Under</b> a stone]]></description><ExtendedData>
      <Data name="n"><displayName>Count</displayName><value>007</value></Data>
      <Data name="empty"><value/></Data>
      <SchemaData schemaUrl="#s"><SimpleData name="sex">f</SimpleData></SchemaData>
      <x:site>Rzav</x:site></ExtendedData>`;
    const { notes } = await readFind(buildPoint('&#352;arka &amp;lt;', content));
    expect(notes).toBe('Šarka &lt;\nUnder a stone\nCount: 007\nsex: f\nsite: Rzav');
  });

  test('reads a description whose HTML is written as elements', async () => {
    const content = `${TIME_STAMP}<description>One<br/>two <img src="a.jpg"/></description>`;
    const [{ find, photos }] = (await readPoints(buildPoint('A', content))).finds;
    expect([find.notes, photos[0].reference]).toEqual(['A\nOne\ntwo', 'a.jpg']);
  });

  test('keeps a long text that contains the end of a CDATA section', async () => {
    const name = `${'a'.repeat(20_000)}]]`;
    expect((await readFind(buildPoint(name, TIME_STAMP))).notes).toBe(name);
  });

  test('loses the characters that XML 1.0 forbids', async () => {
    expect((await readFind(buildPoint('A\u0001&#xD800;B', TIME_STAMP))).notes).toBe('AB');
  });

  test('that shares some of the app’s keys is still foreign', async () => {
    const data = ['id', 'speciesId', 'observedAt'].map(
      (key) => `<Data name="${key}"><value>7</value></Data>`,
    );
    const find = await readFind(
      buildPoint('A', `${TIME_STAMP}<ExtendedData>${data.join('')}</ExtendedData>`),
    );
    expect(find.notes).toBe('A\nid: 7\nspeciesId: 7\nobservedAt: 7');
  });

  test('is read with namespace prefixes', async () => {
    const xml = `<kml>${buildPoint('A')}</kml>`.replace(/<(\/?)/g, '<$1kml:');
    expect((await readKmlText(xml)).groups.points.finds).toHaveLength(1);
  });

  test.each([
    ['0', buildPoint('A', '', '19.41,43.87,0')],
    [
      'a height above ground',
      buildPoint('A', '', '19.41,43.87,2').replace(
        '<Point>',
        '<Point><altitudeMode>relativeToGround</altitudeMode>',
      ),
    ],
  ])('has no altitude if the file gives %s', async (_name, placemark) => {
    expect((await readFind(placemark)).altitudeM).toBeNull();
  });

  test.each([
    '',
    '19.41',
    '19.41,',
    '19,41,43,87',
    '43.87,190',
    '19.41,43.87,high',
    '19.41 43.87',
    '1,2 3,4',
  ])(
    'with coordinates "%s" is named as invalid, and the next is still read',
    async (coordinates) => {
      const { finds, problems } = await readPoints(
        buildPoint('Bad', '', coordinates) + buildPoint('Good'),
      );
      expect(finds).toHaveLength(1);
      expect(problems).toMatchObject([
        { kind: 'invalidValue', field: 'coordinates', placemark: { name: 'Bad', ordinal: 1 } },
      ]);
    },
  );

  test('references local images only', async () => {
    const content = `<description><![CDATA[<a href="files/a.jpg"><img src="files/a.jpg"></a>
      <img src="https://example.org/b.jpg"><a href="files/c.m4a">c</a>]]></description>
      <ExtendedData><lc:attachment>files/d.JPG</lc:attachment></ExtendedData>`;
    const [{ photos }] = (await readPoints(buildPoint('A', content))).finds;
    expect(photos.map(({ reference }) => reference)).toEqual(['files/a.jpg', 'files/d.JPG']);
  });
});

describe('the time of a point', () => {
  test('is inherited from the nearest folder that has one', async () => {
    const find = await readFind(
      `${buildTimeStamp('2001')}<Folder><Folder>${buildPoint('A')}</Folder>${TIME_STAMP}</Folder>`,
    );
    expect(find.observedAt).toBe('2026-05-09T08:24:00.000+02:00');
  });

  test('is not inherited from a sibling folder', async () => {
    const find = await readFind(`<Folder>${TIME_STAMP}</Folder>${buildPoint('A')}`);
    expect(find).toMatchObject({ observedAt: IMPORT_TIME, notes: 'A\nNo time.' });
  });

  test('is quoted in the notes when it is partial', async () => {
    const find = await readFind(buildPoint('A', '<TimeSpan><begin>1997-07</begin></TimeSpan>'));
    expect(find.notes).toBe('A\nFile time: 1997-07');
  });

  test('is reported and quoted when it is unreadable', async () => {
    const { finds, problems } = await readPoints(buildPoint('A', buildTimeStamp('May')));
    expect(finds[0].find).toMatchObject({
      observedAt: IMPORT_TIME,
      notes: 'A\nFile time: May\nNo time.',
    });
    expect(problems).toMatchObject([{ kind: 'unreadableTime', value: 'May' }]);
  });
});

describe('a line', () => {
  test('becomes a valid finished transect with a length and no duration', async () => {
    const [{ transect }] = (await readLines(buildLine('Ridge'))).transects;
    expect(transectSchema.parse(transect)).toMatchObject({
      name: 'Ridge',
      status: 'finished',
      source: 'imported',
      distanceM: expect.closeTo(1112, 0),
      activeDurationMs: null,
    });
  });

  test.each(['1, 2, 3\n\t4 ,5 , 6', '1,2,3,4,5,6', '1,2,3, 4,5,6,'])(
    'accepts coordinates %j',
    async (text) => {
      const [{ points }] = (await readLines(buildLine('A', text))).transects;
      expect(points.map(({ lon, lat, altitudeM }) => [lon, lat, altitudeM])).toEqual([
        [1, 2, 3],
        [4, 5, 6],
      ]);
    },
  );

  test('of 20 MB does not overflow the regular expression stack', async () => {
    const text = `1,2${' '.repeat(20_000_000)}3,4`;
    expect((await readLines(buildLine('A', text))).transects[0].points).toHaveLength(2);
  });

  test('without coordinates is named as invalid', async () => {
    expect((await readLines(buildLine('A', ''))).problems).toMatchObject([
      { field: 'coordinates' },
    ]);
  });

  test('keeps a name over 80 characters whole in the notes', async () => {
    const name = `${'a'.repeat(79)}🐸`;
    const [{ transect }] = (await readLines(TIME_STAMP + buildLine(name))).transects;
    expect(transect).toMatchObject({ name: 'a'.repeat(79), notes: name });
  });

  test('without a name takes its folder’s', async () => {
    const { transects } = await readLines(
      `<Folder><name>Tara</name>${buildLine('')}</Folder>${buildLine('')}`,
    );
    expect(transects.map(({ transect }) => transect.name)).toEqual(['Tara', 'Unnamed']);
  });

  test('called Path is an ordinary line outside a Herp Tracker file', async () => {
    expect((await readLines(buildLine('Path') + buildLine('Path'))).transects).toHaveLength(2);
  });
});

test('a nested MultiGeometry gives one find per point and one segment per line', async () => {
  const line = (text) => `<LineString><coordinates>${text}</coordinates></LineString>`;
  const point = '<Point><coordinates>1,2</coordinates></Point>';
  const { groups } = await readKmlText(
    buildKml(`<Placemark><MultiGeometry>${point}${line('0,0 0,0.01')}
      <MultiGeometry>${point}${line('5,5 5,5.01')}</MultiGeometry></MultiGeometry></Placemark>`),
  );
  const [{ transect, points }] = groups.lines.transects;
  expect(groups.points.finds).toHaveLength(2);
  expect(points.map(({ segment }) => segment)).toEqual([0, 0, 1, 1]);
  expect(transect.distanceM).toBeCloseTo(2224, 0);
});

test('a MultiGeometry that would repeat more than 10 million characters is named as invalid', async () => {
  const points = '<Point><coordinates>1,2</coordinates></Point>'.repeat(102);
  const { finds, problems } = await readPoints(
    `<Placemark><name>${'a'.repeat(100_000)}</name><MultiGeometry>${points}</MultiGeometry></Placemark>`,
  );
  expect(finds).toEqual([]);
  expect(problems).toMatchObject([{ kind: 'invalidValue', field: 'notes' }]);
});

test('a MultiTrack pairs times with coordinates and leaves out lost fixes and pauses', async () => {
  const when = (time) => `<when>2026-05-09T${time}:00+02:00</when>`;
  const { transects } = await readLines(`<Placemark><gx:MultiTrack>
    <gx:Track>${when('08:00')}${when('08:01')}${when('08:03')}<gx:coord/><gx:coord>1 2 3</gx:coord><gx:coord>1 2.1 3</gx:coord></gx:Track>
    <gx:Track><gx:coord>1 3</gx:coord>${when('09:00')}<gx:coord>1 3.1</gx:coord>${when('09:05')}</gx:Track>
    </gx:MultiTrack></Placemark>`);
  const [{ transect, points }] = transects;
  expect(points.map(({ recordedAt }) => recordedAt.slice(11, 16))).toEqual([
    '08:01',
    '08:03',
    '09:00',
    '09:05',
  ]);
  expect(transect).toMatchObject({
    startedAt: '2026-05-09T08:01:00.000+02:00',
    endedAt: '2026-05-09T09:05:00.000+02:00',
    activeDurationMs: 7 * 60_000,
  });
});

test('counts polygons, overlays, network links and empty placemarks as skipped', async () => {
  const content =
    '<Placemark><Polygon/></Placemark><Placemark/><GroundOverlay/><Folder><NetworkLink/></Folder>';
  expect((await readKmlText(buildKml(content))).skippedCount).toBe(4);
});
