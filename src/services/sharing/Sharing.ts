export interface TextFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export interface PdfFile {
  /** Includes the extension. */
  fileName: string;
  uri: string;
}

/** Each method opens the system share sheet and resolves if the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  sharePdfFile(file: PdfFile): Promise<void>;
}
