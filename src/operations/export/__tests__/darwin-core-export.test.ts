import {
  exportContent,
  MARKUP_TEXT,
  parseCsv,
  parseXml,
  readZipTexts,
} from '../../../../test/support/exports';
import { buildFind, buildTrackPoint, buildTransect } from '../../../../test/support/records';

async function exportArchive(records) {
  const entries = await readZipTexts(
    await exportContent(records, { format: 'dwca', hideExactLocations: false }),
  );
  return {
    entries,
    events: parseCsv(entries['event.csv']),
    occurrences: parseCsv(entries['occurrence.csv']),
  };
}

async function exportEvent(transectOverrides, points = []) {
  return (await exportArchive({ transects: [buildTransect(transectOverrides)], points })).events[0];
}

async function exportOccurrence(findOverrides) {
  return (await exportArchive({ finds: [buildFind(findOverrides)] })).occurrences[0];
}

describe('metadata', () => {
  test.each(['core', 'extension'])('meta.xml describes each column of the %s', async (role) => {
    const { entries } = await exportArchive({ finds: [buildFind()] });
    const { files, field } = parseXml(entries['meta.xml']).archive[role];
    const columnNames = entries[files.location].split('\r\n')[0].split(',');
    expect(field).toEqual(
      columnNames.map((name, index) => ({
        index: String(index),
        term: `http://rs.tdwg.org/dwc/terms/${name}`,
      })),
    );
  });

  test('eml.xml has the title and each observer once, as text', async () => {
    const transects = [
      buildTransect({ observer: MARKUP_TEXT }),
      buildTransect({ observer: MARKUP_TEXT }),
    ];
    const { entries } = await exportArchive({ transects });
    expect(parseXml(entries['eml.xml'])['eml:eml'].dataset).toMatchObject({
      title: 'Amphibian and reptile surveys, 2026-05-10',
      creator: { individualName: { surName: MARKUP_TEXT } },
    });
  });
});

describe('events', () => {
  test('include a survey without finds, with its effort', async () => {
    expect(
      await exportEvent({ protocol: 'road', observerCount: 3, distanceM: 1234.6 }),
    ).toMatchObject({
      parentEventID: '',
      eventDate: '2026-05-09T08:10:00.000+02:00/2026-05-09T09:10:00.000+02:00',
      samplingProtocol: 'road transect',
      sampleSizeValue: '1235',
      sampleSizeUnit: 'metre',
      samplingEffort: '3.00 observer-hours',
    });
  });

  test.each([
    [{ observerCount: null }, '60 minutes'],
    [{ activeDurationMs: null }, ''],
  ])('claim no more effort than %j allows', async (overrides, expectedEffort) => {
    expect((await exportEvent(overrides)).samplingEffort).toBe(expectedEffort);
  });

  test('have no sample size without a length', async () => {
    expect(await exportEvent({ distanceM: 0 })).toMatchObject({
      sampleSizeValue: '',
      sampleSizeUnit: '',
    });
  });

  test('hold the recorded conditions only', async () => {
    const event = await exportEvent({ airTemperatureC: 0, rain: 'drizzle', isCompleteList: true });
    expect(JSON.parse(event.dynamicProperties)).toEqual({
      airTemperatureC: 0,
      rain: 'drizzle',
      isCompleteList: true,
    });
  });

  test('have a footprint that does not bridge a pause', async () => {
    const points = [
      buildTrackPoint({ lat: 1 }),
      buildTrackPoint({ lat: 2 }),
      buildTrackPoint({ lat: 3, segment: 1 }),
    ];
    expect((await exportEvent({}, points)).footprintWKT).toBe(
      'MULTILINESTRING ((19.411000 1.000000,19.411000 2.000000),(19.411000 3.000000,19.411000 3.000000))',
    );
  });

  test('have an uncertainty that covers the whole track', async () => {
    // 0.01° of latitude is 1,112 m, and each point is accurate to 4 m.
    const points = [43.874, 43.884, 43.875].map((lat) => buildTrackPoint({ lat }));
    expect(await exportEvent({}, points)).toMatchObject({
      decimalLatitude: '43.874',
      geodeticDatum: 'EPSG:4326',
      coordinateUncertaintyInMeters: '1116',
    });
  });

  test('of one route share a parent event that is in the archive', async () => {
    const firstVisit = buildTransect();
    const repeat = buildTransect({
      routeId: firstVisit.id,
      startedAt: '2026-06-01T08:00:00.000+02:00',
      endedAt: '2026-06-01T09:00:00.000+02:00',
    });
    const routeEventId = `route:${firstVisit.id}`;
    expect((await exportArchive({ transects: [repeat, firstVisit] })).events).toMatchObject([
      { eventID: routeEventId, eventDate: `${firstVisit.startedAt}/${repeat.endedAt}` },
      { eventID: firstVisit.id, parentEventID: routeEventId },
      { eventID: repeat.id, parentEventID: routeEventId },
    ]);
  });

  test('include one of its own for each incidental find', async () => {
    const { events, occurrences } = await exportArchive({ finds: [buildFind(), buildFind()] });
    expect(new Set(events.map((event) => event.eventID)).size).toBe(2);
    expect(events.map((event) => event.eventID)).toEqual(occurrences.map((row) => row.eventID));
  });
});

describe('occurrences', () => {
  test('describe a find of a survey', async () => {
    const transect = buildTransect({ observer: 'Field team' });
    const find = buildFind({
      transectId: transect.id,
      stage: 'adult',
      sex: 'male',
      abundance: 2,
      accuracyM: 3.2,
    });
    expect(
      (await exportArchive({ transects: [transect], finds: [find] })).occurrences,
    ).toMatchObject([
      {
        eventID: transect.id,
        occurrenceID: find.id,
        basisOfRecord: 'HumanObservation',
        kingdom: 'Animalia',
        family: 'Salamandridae',
        individualCount: '2',
        occurrenceStatus: 'present',
        lifeStage: 'adult',
        sex: 'male',
        recordedBy: 'Field team',
        decimalLatitude: '43.874',
        decimalLongitude: '19.411',
        coordinateUncertaintyInMeters: '4',
        verbatimCoordinates: '34TCP75',
        dataGeneralizations: '',
      },
    ]);
  });

  test.each([
    ['rana-dalmatina', 'certain', 'Rana dalmatina', 'species', ''],
    ['rana-dalmatina', 'probable', 'Rana dalmatina', 'species', 'cf. dalmatina'],
    ['pelophylax-sp', 'genus', 'Pelophylax', 'genus', 'sp.'],
    ['unknown', 'certain', 'Animalia', 'kingdom', ''],
  ])(
    'name %s (%s) as %s',
    async (speciesId, identification, scientificName, taxonRank, identificationQualifier) => {
      expect(await exportOccurrence({ speciesId, identification })).toMatchObject({
        scientificName,
        taxonRank,
        identificationQualifier,
      });
    },
  );

  test.each([
    ['observation', 'alive'],
    ['call', 'alive'],
    ['roadkill', 'dead'],
    ['remains', 'dead'],
    ['exuvia', 'notAssessed'],
  ])('give %s the vitality %s', async (dataType, expectedVitality) => {
    expect((await exportOccurrence({ dataType })).vitality).toBe(expectedVitality);
  });

  test('leave an unknown stage and sex empty', async () => {
    expect(await exportOccurrence({})).toMatchObject({ lifeStage: '', sex: '' });
  });

  test('never have an uncertainty of zero', async () => {
    expect((await exportOccurrence({ accuracyM: 0 })).coordinateUncertaintyInMeters).toBe('');
  });

  test('keep notes in one cell that is not a formula', async () => {
    expect((await exportOccurrence({ notes: MARKUP_TEXT })).occurrenceRemarks).toBe(
      `'${MARKUP_TEXT}`,
    );
  });
});
