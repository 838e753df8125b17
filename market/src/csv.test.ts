import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { readTextCell, writeCsv } from './csv';

test('formulas become text and numbers stay numbers', () => {
  assert.equal(
    writeCsv([['=1+1', '+1', '-x', '@A1', ' =1', '-5.00', '12', 'plain']]),
    "'=1+1,'+1,'-x,'@A1,' =1,-5.00,12,plain\r\n",
  );
});

test('a cell stays whole in a spreadsheet that cuts at semicolons or tabs', () => {
  assert.equal(writeCsv([['a;=1+1', 'b\t=2', 'c,"d"']]), '"a;=1+1","b\t=2","c,""d"""\r\n');
});

test('any text comes back unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom(...`'"=+-@,; \t\r\n1.aé`) });
  fc.assert(
    fc.property(text, (note) => {
      const { data } = Papa.parse<string[]>(writeCsv([['id', { text: note }]]), {
        delimiter: ',',
        newline: '\r\n',
      });
      assert.equal(readTextCell(data[0]![1]!), note);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('text that looks like a number or a date can be kept from becoming one', () => {
  const cells = ['007', '-5.00', '1/2', 'Mar 5', 'TRUE', '10 shares'].map((text) => ({ text }));
  assert.equal(writeCsv([cells]), "'007,'-5.00,'1/2,'Mar 5,'TRUE,10 shares\r\n");
});
