import { expect, it } from 'vitest';
import { getPayrollName } from './payrollName';

it.each([
  ['Luis Ortega', 'Luis', 'Ortega', false],
  ['Ana María López Ruiz', 'Ana María', 'López Ruiz', true],
  ['Chuy', 'Chuy', '', true],
])('splits %s into "%s" and "%s"', (name, firstName, lastName, isNameAmbiguous) => {
  const user = { name, payrollFirstName: null, payrollLastName: null };

  expect(getPayrollName(user)).toEqual({ firstName, lastName, isNameAmbiguous });
});

it('prefers the payroll names', () => {
  const user = { name: 'Chuy', payrollFirstName: 'Jesús', payrollLastName: 'de la Cruz' };

  expect(getPayrollName(user)).toEqual({ firstName: 'Jesús', lastName: 'de la Cruz', isNameAmbiguous: false });
});
