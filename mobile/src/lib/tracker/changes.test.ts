import { copyStrategy } from './changes';

test('a long name is not cut inside an emoji to make room for the number of its copy', () => {
  const original = { name: `${'a'.repeat(35)}📈📈`, earlierVersions: [] };
  expect(copyStrategy(original, [original], {}).name).toBe(`${'a'.repeat(35)} (2)`);
});
