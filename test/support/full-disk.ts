/** Makes every write of a track point fail with SQLite's message for a full disk. */
export const FILL_DISK_SQL = `CREATE TRIGGER fullDisk BEFORE INSERT ON trackPoints
  BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;

export const FREE_DISK_SQL = 'DROP TRIGGER fullDisk';
