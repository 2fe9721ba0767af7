export interface PickedFile {
  name: string;
  /** Null when the document provider reports no size. */
  sizeBytes: number | null;
  /** Decodes as UTF-8. Invalid bytes either reject or decode to U+FFFD. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Offers CSV, TSV and plain text files. Resolves to null on cancel. */
  pickSheet(): Promise<PickedFile | null>;
}
