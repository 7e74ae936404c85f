export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface PickedFolder {
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}

/** The system's own pickers, which need no permission. Null means cancelled. */
export interface FilePicker {
  pickFile(): Promise<PickedFile | null>;
  pickFolder(): Promise<PickedFolder | null>;
}
