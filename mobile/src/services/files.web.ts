import { markedName, markedText } from './example';
import {
  safeFileName,
  type FileToShare,
  type PickedFile,
  type PickOptions,
  type TextToShare,
} from './fileTypes';

const DOWNLOAD_LIFETIME_MS = 60_000;

/** A download belongs to the user, and the page keeps no copy. */
export function removeCachedFiles(): void {}

export async function shareFile({ name, uri }: FileToShare): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = safeFileName(markedName(name));
  link.click();
}

export async function shareTextFile({ name, mimeType, text }: TextToShare): Promise<void> {
  const uri = URL.createObjectURL(new Blob([markedText(text)], { type: mimeType }));
  await shareFile({ name, mimeType, uri });
  setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_LIFETIME_MS);
}

function chooseFile(extensions: readonly string[]): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = extensions.join();
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export async function pickTextFile({ maxBytes, extensions }: PickOptions): Promise<PickedFile> {
  const file = await chooseFile(extensions);
  if (!file) return { status: 'cancelled' };
  if (file.size > maxBytes) return { status: 'tooLarge', name: file.name };
  try {
    return { status: 'picked', name: file.name, text: await file.text() };
  } catch {
    return { status: 'unreadable' };
  }
}
