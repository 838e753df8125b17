import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareFile } from './files';

/** What a browser gives for a canvas beyond its size limit. */
const EMPTY_CANVAS = 'data:,';

/** Captures the whole view, also what is scrolled out of sight, and opens the share sheet. */
export async function shareImage(name: string, view: RefObject<View | null>): Promise<void> {
  const uri = await captureRef(view, {
    result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
    // iOS's default way of drawing fails on a view much taller than the screen.
    useRenderInContext: true,
  });
  if (uri === EMPTY_CANVAS) throw new Error('The view is too large to capture.');
  await shareFile({ name: `${name}.png`, mimeType: 'image/png', uri: withScheme(uri) });
}

/** iOS returns a bare path. */
function withScheme(uri: string): string {
  return uri.startsWith('/') ? `file://${uri}` : uri;
}
