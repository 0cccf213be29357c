import { expect, it } from 'vitest';

import { formatEmissions, formatMass } from './format';
import { measure } from './measure';

it.each([
  [0, '0 g'],
  [0.018, '18 g'],
  [0.9996, '1 kg'],
  [4.254, '4.3 kg'],
  [1234.4, '1,234 kg'],
])('shows %d kg as %s', (kg, text) => {
  expect(formatMass(kg, 'en')).toBe(text);
});

it('shows emissions to two significant figures', () => {
  expect(formatEmissions(measure('plastic_pet', 1).co2eKg, 'en')).toBe('21 g');
  expect(formatEmissions(12.34, 'en')).toBe('12 kg');
});
