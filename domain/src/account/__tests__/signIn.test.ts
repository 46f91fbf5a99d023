import { extractSignInCode, isValidEmail } from '../signIn.ts';

test.each([
  ['name@example.com', true],
  [' First.Last+go@Mail.Example.co.jp ', true],
  ['name@example', false],
  ['first last@example.com', false],
  ['a@example.com,b@example.com', false],
  [`${'a'.repeat(250)}@example.com`, false],
])('the email %j is valid: %s', (email, isValid) => {
  expect(isValidEmail(email)).toBe(isValid);
});

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['０１２３４５', '012345'],
  ['0123456', '012345'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['text', ''],
])('the code in %j is %j', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
