export type SqlValue = string | number | null;

/** One SQLite connection with foreign keys enabled. Callers must not overlap calls with an open transaction. */
export interface SqlDriver {
  executeScript: (sql: string) => Promise<void>;
  execute: (sql: string, parameters: readonly SqlValue[]) => Promise<void>;
  query: (sql: string, parameters: readonly SqlValue[]) => Promise<Record<string, SqlValue>[]>;
  /** Commits when `task` resolves; rolls back and rethrows when it rejects. */
  runTransaction: (task: () => Promise<void>) => Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the temporary copy that the picker made. */
  release: () => void;
}

export interface FileService {
  /** Resolves to null when the player cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface SharingService {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
}

/** Digests are lowercase hexadecimal. */
export interface HashingService {
  computeSha256: (bytes: Uint8Array) => Promise<string>;
  computeMd5: (bytes: Uint8Array) => Promise<string>;
}

export interface PreferenceService {
  readJson: () => Promise<string | null>;
  writeJson: (json: string) => Promise<void>;
}

export interface GameFileService {
  readGameTables: () => unknown;
  readMapPoints: () => unknown;
}

export interface DisplayService {
  /** Applies to system surfaces: the keyboard, pickers and the navigation bar. */
  setColorScheme: (colorScheme: "light" | "dark" | "system") => void;
  /** Returns the function that lets the screen sleep again. */
  keepAwake: () => () => void;
}

export interface Services {
  openDatabase: () => Promise<SqlDriver>;
  files: FileService;
  sharing: SharingService;
  hashing: HashingService;
  preferences: PreferenceService;
  gameFiles: GameFileService;
  display: DisplayService;
  createId: () => string;
}
