import { printToFileAsync } from 'expo-print';
import { shareFile } from './files';

/** In points. iOS takes its margins from here, and Android from the document's `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Renders the document to a PDF and opens the share sheet. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', uri });
}
