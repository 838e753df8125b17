export interface TextToShare {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileToShare {
  name: string;
  mimeType: string;
  /** A file on a phone; a data or blob address in a browser. */
  uri: string;
}

export interface PickOptions {
  maxBytes: number;
  /** Such as `.csv`. */
  extensions: readonly string[];
}

export type PickedFile =
  | { status: 'picked'; name: string; text: string }
  | { status: 'tooLarge'; name: string }
  | { status: 'unreadable' }
  | { status: 'cancelled' };

/** A name may hold what the user typed, which must not become a path. */
export function safeFileName(name: string): string {
  return name.replace(/[\s/\\:*?"<>|%#]+/g, '-').replace(/^\.+/, '');
}
