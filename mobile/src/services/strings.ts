import { createInstance } from 'i18next';
import { format } from './locale';

const i18n = createInstance();
void i18n.init({ lng: 'en', resources: {}, initAsync: false, interpolation: { escapeValue: false } });

type Singular<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
export type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

/** Registers the English text of one part of the app, so that it loads with that part. */
export function defineStrings<Key extends string>(
  namespace: string,
  english: Record<Key, string>,
): Translate<Singular<Key>> {
  i18n.addResourceBundle('en', namespace, english);
  return (key, values) => {
    const count = values?.count as number;
    const replace = typeof count === 'number' ? { ...values, count: format.quantity(count) } : values;
    return i18n.t(key, { ns: namespace, count, replace });
  };
}
