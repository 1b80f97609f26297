const { format } = require('node:util');

let loggedErrors = [];

beforeEach(() => {
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => loggedErrors.push(format(...args)));
});

afterEach(() => {
  if (loggedErrors.length > 0) throw new Error(`Unexpected console.error: ${loggedErrors[0]}`);
});
