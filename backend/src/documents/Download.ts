export interface Download {
  /** May hold users' text. Its extension sets the content type. */
  fileName: string;
  content: Buffer;
}

/** Replaces the characters that a file system or a mail client would misread. */
export function toSafeFileName(fileName: string): string {
  return fileName.replace(/[^\p{L}\p{N} .,&()_-]+/gu, '-');
}
