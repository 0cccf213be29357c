import { expect, it } from 'vitest';

import { displayNameSchema } from './display-name';

it.each([
  ['Ada', true],
  ['山田花', true],
  ['👩‍👩‍👧'.repeat(20), true],
  ['e\u0301'.repeat(20), true],
  [' Al ', false],
  ['A\u200B\u200Bl', false],
  ['\u3164\u3164\u3164', false],
  ['x'.repeat(21), false],
])('counts the visible characters of %j', (name, isAllowed) => {
  expect(displayNameSchema.safeParse(name).success).toBe(isAllowed);
});
