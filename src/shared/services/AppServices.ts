import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type KeyValueStore = {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
};

export type DownloadRequest = {
  url: string;
  fileName: string;
  /** Receives the number of decoded bytes written so far. */
  onProgress(byteCount: number): void;
  /** Aborting stops the transfer and rejects the download. */
  signal: AbortSignal;
};

/** One flat, private directory that backups exclude. */
export type FileStore = {
  /** Rejects on a transport or write error. An HTTP error resolves with its `statusCode`. */
  downloadFile(request: DownloadRequest): Promise<{ statusCode: number }>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashFile(fileName: string): Promise<string>;
  /** `targetName` must not exist. */
  moveFile(sourceName: string, targetName: string): Promise<void>;
  /** Resolves when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFiles(): Promise<string[]>;
  /** Rejects when the file does not exist. */
  readTextFile(fileName: string): Promise<string>;
  writeTextFile(fileName: string, text: string): Promise<void>;
};

export type SqlParameter = string | number | null;

/** A read-only SQLite connection. Queries are synchronous, so each must use an index or be small. */
export type Database = {
  selectRows<Row>(sql: string, parameters?: readonly SqlParameter[]): Row[];
  close(): void;
};

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export type CameraViewProps = {
  /** The sensor and the torch are off while this is false. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each frame that holds an EAN-13, DataMatrix or Code 128 symbol. */
  onCodeRead(rawValue: string): void;
  /** Called each time the sensor starts. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** The device has no camera, or the camera failed. */
  onUnavailable(): void;
};

export type CameraService = {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
};

export type NetworkService = {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export type AppServices = {
  apiBaseUrl: string;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  /** Opens a file of `fileStore`. A file that is not SQLite fails here or at the first query. */
  openDatabase(fileName: string): Promise<Database>;
  camera: CameraService;
  network: NetworkService;
  /** Returns the user's language codes, such as "fr", in order of preference. */
  getSystemLanguages(): string[];
  /** Applies the theme setting to the controls that the system draws, such as the keyboard. */
  setSystemControlsTheme(theme: 'system' | 'light' | 'dark'): void;
};
