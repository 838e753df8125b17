const { format } = require('node:util');

// React captures a stack for every element, and Jest's limit of 100 frames makes that the main cost of a render.
Error.stackTraceLimit = 12;

// A test that expects an error says so with `jest.spyOn(console, 'error').mockImplementation()`.
const logged = [];
console.error = (...parts) => logged.push(new Error(`console.error: ${format(...parts)}`));

afterEach(() => {
  const [first] = logged.splice(0);
  if (first) throw first;
});
