import { createHttpClient } from '@stock-research/market/httpClient';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { typedDecimal } from '@/components/form/rules';
import { pickTextFile } from './files';
import { format } from './locale';
import { defaultBackendAddress, marketAt } from './marketAddress';

jest.mock('@stock-research/market/httpClient');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', decimalSeparator: ',' }],
}));

test('a file that is not UTF-8 is read with its lost letters marked, as in a browser', async () => {
  const file = new File(Paths.cache, 'windows.csv');
  file.write(Uint8Array.from(Buffer.from('Nestlé,10', 'latin1')));
  jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('As on iOS'));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: file.name, uri: file.uri }] });
  expect(await pickTextFile({ maxBytes: 100, extensions: [] })).toMatchObject({ text: 'Nestl\ufffd,10' });
});

test('an English phone in a comma region reads 1,234 from its keypad as a fraction, and reads back what it filled', () => {
  expect(String(typedDecimal('1,234'))).toBe('1.234');
  expect(String(typedDecimal(format.editable('1.234')))).toBe('1.234');
  expect(format.quantity('1234.5')).toBe('1.234,5');
});

test('a development build asks the machine that serves its bundle', () => {
  expect(defaultBackendAddress).toBe('http://192.168.1.20:8080');
});

test('Android’s requests stay out of its HTTP cache', () => {
  marketAt('https://market.example');
  const [{ headers }] = jest.mocked(createHttpClient).mock.lastCall;
  expect(headers).toEqual(Platform.OS === 'android' ? { 'Cache-Control': 'no-store' } : undefined);
});
