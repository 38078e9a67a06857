import { listFindPhotos } from '@/database/photos';
import { selectStoredIds } from '@/database/stored-ids';
import { createEmptyReport, type ImportReport, type PlacemarkLabel } from '@/domain/import-report';
import type { Find } from '@/domain/find';
import { MAX_PHOTOS_PER_FIND } from '@/domain/photo';
import { UNKNOWN_SPECIES_ID } from '@/domain/taxon';
import type { ZipEntry } from '@/formats/archive/zip-reader';
import type { GetAttachment } from '@/formats/kml-import/open-kml-file';
import type {
  ImportedFind,
  ImportedPhoto,
  ImportedTransect,
  RecordSet,
} from '@/formats/kml-import/records';
import type { SqlConnection } from '@/services/database';

export interface PlannedPhoto extends ImportedPhoto {
  findId: string;
  entry: ZipEntry;
  placemark: PlacemarkLabel;
}

/** The records of a file that the database lacks. */
export interface ImportPlan {
  transects: ImportedTransect[];
  finds: Find[];
  photos: PlannedPhoto[];
  report: ImportReport;
}

/** The ids that are stored or already planned. */
interface KnownRecords {
  transectIds: Set<string>;
  findIds: Set<string>;
  photoIds: Set<string>;
  photoCountsByFindId: Map<string, number>;
}

/** Judges each transect, find and photo on its own, so that new ones join their stored parents. */
export async function planImport(
  connection: SqlConnection,
  records: RecordSet,
  getAttachment: GetAttachment,
): Promise<ImportPlan> {
  const known = await loadKnownRecords(connection, records);
  const report = { ...createEmptyReport(), problems: [...records.problems] };
  const plan: ImportPlan = { transects: [], finds: [], photos: [], report };
  for (const transect of records.transects) planTransect(plan, known, transect);
  for (const find of records.finds) {
    planFind(plan, known, find);
    if (find.photos.length > 0) planPhotos(plan, known, find, getAttachment);
  }
  report.newTransects = plan.transects.map(({ transect }) => transect);
  report.transectCount = plan.transects.length;
  report.findCount = plan.finds.length;
  report.photoCount = plan.photos.length;
  return plan;
}

async function loadKnownRecords(
  connection: SqlConnection,
  { transects, finds }: RecordSet,
): Promise<KnownRecords> {
  const transectIds = new Set([
    ...transects.map(({ transect }) => transect.id),
    ...finds.map(({ find }) => find.transectId).filter((id) => id !== null),
  ]);
  const findIds = finds.map(({ find }) => find.id);
  const findsWithPhotos = finds.filter(({ photos }) => photos.length > 0);
  const photoIds = findsWithPhotos.flatMap(({ photos }) => photos.map(({ id }) => id));

  const photoCountsByFindId = new Map<string, number>();
  const photoOwnerIds = findsWithPhotos.map(({ find }) => find.id);
  for (const { findId } of await listFindPhotos(connection, photoOwnerIds)) {
    photoCountsByFindId.set(findId, (photoCountsByFindId.get(findId) ?? 0) + 1);
  }
  return {
    transectIds: await selectStoredIds(connection, 'transects', [...transectIds]),
    findIds: await selectStoredIds(connection, 'finds', findIds),
    photoIds: await selectStoredIds(connection, 'photos', photoIds),
    photoCountsByFindId,
  };
}

function planTransect(plan: ImportPlan, known: KnownRecords, imported: ImportedTransect): void {
  if (known.transectIds.has(imported.transect.id)) {
    plan.report.duplicateCount += 1;
    return;
  }
  known.transectIds.add(imported.transect.id);
  plan.transects.push(imported);
}

/** A find whose transect is neither stored nor valid in the file becomes an incidental find. */
function planFind(
  plan: ImportPlan,
  known: KnownRecords,
  { find, placemark, changes = [] }: ImportedFind,
): void {
  const { report } = plan;
  if (known.findIds.has(find.id)) {
    report.duplicateCount += 1;
    return;
  }
  known.findIds.add(find.id);
  const isOrphan = find.transectId !== null && !known.transectIds.has(find.transectId);
  plan.finds.push(isOrphan ? { ...find, transectId: null } : find);
  report.problems.push(...changes);
  if (isOrphan) report.problems.push({ kind: 'missingTransect', placemark });
  if (find.speciesId === UNKNOWN_SPECIES_ID) report.unknownSpeciesCount += 1;
}

function planPhotos(
  { photos: plannedPhotos, report }: ImportPlan,
  known: KnownRecords,
  { find, photos, placemark }: ImportedFind,
  getAttachment: GetAttachment,
): void {
  let photoCount = known.photoCountsByFindId.get(find.id) ?? 0;
  let isOverLimit = false;
  for (const photo of photos) {
    const entry = getAttachment(photo.reference);
    if (known.photoIds.has(photo.id)) {
      report.duplicateCount += 1;
    } else if (!entry) {
      report.absentPhotoCount += 1;
    } else if (photoCount >= MAX_PHOTOS_PER_FIND) {
      isOverLimit = true;
    } else {
      known.photoIds.add(photo.id);
      photoCount += 1;
      plannedPhotos.push({ ...photo, findId: find.id, entry, placemark });
    }
  }
  known.photoCountsByFindId.set(find.id, photoCount);
  if (isOverLimit) report.problems.push({ kind: 'tooManyPhotos', placemark });
}
