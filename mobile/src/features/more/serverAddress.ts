import { z } from 'zod';
import { t } from './strings';

/** No user name or password, query or fragment: any of them would ride along on every request. */
const PLAIN_ADDRESS = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;
const SCHEME = /^[a-z][a-z\d+.-]*:?\/\/|^https?:/i;
/** A numeric address, a name without a dot or a `.local` one. Such a server rarely has a certificate. */
const NEARBY_HOST = /^([\d.]+|\[[\da-f:]+\]|[^./:]+|[^/:]+\.local)(:\d+)?(\/|$)/i;

function withScheme(text: string): string {
  if (text === '' || SCHEME.test(text)) return text;
  return `${NEARBY_HOST.test(text) ? 'http' : 'https'}://${text}`;
}

/** What was typed in, the server's address out. Empty stands for the default. */
export const addressRule = z
  .string()
  .trim()
  .overwrite(withScheme)
  .refine(
    (text) => text === '' || (PLAIN_ADDRESS.test(text) && z.url().safeParse(text).success),
    t('notAnAddress'),
  )
  .overwrite((text) => text.replace(/(\/v1)?\/*$/, ''));
