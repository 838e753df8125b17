import { addressRule } from './serverAddress';

test.each([
  ['market.example', 'https://market.example'],
  [' market.example:8443/prices/v1/ ', 'https://market.example:8443/prices'],
  ['localhost:8080', 'http://localhost:8080'],
  ['192.168.1.20:8080/', 'http://192.168.1.20:8080'],
  ['[::1]:8080', 'http://[::1]:8080'],
  ['study.local', 'http://study.local'],
  ['192.168.1.20.example', 'https://192.168.1.20.example'],
  ['http://market.example', 'http://market.example'],
  ['', ''],
])('%j is the address %j', (typed, address) => {
  expect(addressRule.parse(typed)).toBe(address);
});

test.each([
  'ftp://market.example',
  'https//market.example',
  'https:market.example',
  'me:secret@market.example',
  'a b',
  'market.example?key=1',
])('%j is refused', (typed) => expect(addressRule.safeParse(typed).success).toBe(false));
