export type SqlValue = string | number | null;

/** The slice of expo-sqlite's database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export const IN_MEMORY = ':memory:';

export interface StorageDevice {
  /** Makes an empty file where there is none of that name. */
  connect(name: string): Promise<Connection>;
  deleteFile(name: string): Promise<void>;
  randomBytes(count: number): Uint8Array;
}
