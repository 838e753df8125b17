/** The text of another server's reply. It stops reading, and throws `tooLarge`, once that is over `maxBytes`. */
export async function textUpTo(response: Response, maxBytes: number, tooLarge: Error): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge;
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}
