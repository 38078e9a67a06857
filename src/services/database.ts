export type SqlValue = string | number | null;

/** One SQLite connection. Each call crosses the native bridge, so callers batch their statements. */
export interface SqlConnection {
  /** Runs a script of statements without parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns the number of rows that it changed. */
  run(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  openConnection(): Promise<SqlConnection>;
}
