import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { markedName, markedText } from './example';
import {
  safeFileName,
  type FileToShare,
  type PickedFile,
  type PickOptions,
  type TextToShare,
} from './fileTypes';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** The receiving app may read a shared file long after the sheet closes, so each stays until the next. */
function removeSharedFiles(): void {
  if (sharedFolder().exists) sharedFolder().delete();
}

/** The last shared file, and the addresses that Android's HTTP cache kept before requests said `no-store`. */
export function removeCachedFiles(): void {
  removeSharedFiles();
  const httpCache = new Directory(Paths.cache, 'http-cache');
  if (httpCache.exists) httpCache.delete();
}

async function share(
  name: string,
  mimeType: string,
  fill: (file: File) => void | Promise<void>,
): Promise<void> {
  removeSharedFiles();
  sharedFolder().create();
  const file = new File(sharedFolder(), safeFileName(markedName(name)));
  await fill(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Opens the share sheet. Rejects if the file cannot be written. */
export function shareTextFile({ name, mimeType, text }: TextToShare): Promise<void> {
  return share(name, mimeType, (file) => file.write(markedText(text)));
}

/** Moves the temporary file at `uri` under `name`, and opens the share sheet. */
export function shareFile({ name, mimeType, uri }: FileToShare): Promise<void> {
  return share(name, mimeType, (file) => new File(uri).move(file));
}

export async function pickTextFile({ maxBytes }: PickOptions): Promise<PickedFile> {
  try {
    // Any type: providers label CSV and JSON files too unevenly to filter by.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const copy = new File(asset.uri);
    try {
      if (copy.size > maxBytes) return { status: 'tooLarge', name: asset.name };
      // On iOS `text()` throws on a byte that is not UTF-8. This marks it, as a browser does.
      return { status: 'picked', name: asset.name, text: new TextDecoder().decode(await copy.bytes()) };
    } finally {
      copy.delete();
    }
  } catch {
    return { status: 'unreadable' };
  }
}
