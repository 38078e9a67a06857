/** Builds small KML and KMZ files as other producers write them. */
import JSZip from 'jszip';

export const IMPORT_TIME = '2026-05-10T09:00:00.000+02:00';

export function buildKml(content: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
<Document>${content}</Document>
</kml>`;
}

export function buildPoint(name: string, content = '', coordinates = '19.41,43.87') {
  return `<Placemark><name>${name}</name>${content}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;
}

export function buildLine(name: string, coordinates = '19.41,43.87 19.41,43.88') {
  return `<Placemark><name>${name}</name><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`;
}

export function buildTimeStamp(when: string) {
  return `<TimeStamp><when>${when}</when></TimeStamp>`;
}

/** Returns a Herp Tracker file with one point that holds `records`, and a route. */
export function buildHerpTrackerKml(
  records: object[],
  { path = '19.41,43.87,0 19.41,43.88,0', photos = [] as string[] } = {},
) {
  const species = records.map((record) => ({
    species: 'Bufo bufo',
    observedAt: '2026-04-18T09:12:31.120456',
    ...record,
  }));
  const json = JSON.stringify({ altitude: 412.5, accuracy: 4.8, photos, species });
  const data = `<ExtendedData xmlns:herp="urn:herp"><herp:records>${json}</herp:records></ExtendedData>`;
  return buildKml(`<name>Beli Rzav</name>
<TimeSpan><begin>2026-04-18T09:00:00.000</begin><end>2026-04-18T10:30:00.000</end></TimeSpan>
${buildLine('Path', path)}${buildPoint('Point 1', data)}`);
}

/** The entries have a fixed date, so equal input gives equal bytes. */
export function buildZip(entries: Record<string, string | Uint8Array>) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(entries)) {
    zip.file(path, content, { date: new Date(IMPORT_TIME), createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array' });
}
