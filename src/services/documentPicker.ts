export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Opens the system file picker without reading the file. Resolves to null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
}
