import type { User } from '../schemas/user';

interface PayrollName {
  firstName: string;
  lastName: string;
  /** True when the split is a guess: the name is not two words, and a payroll name is missing. */
  isNameAmbiguous: boolean;
}

/** Without payroll names, the first half of the words is the first name: "Ana María" and "López Ruiz". */
export function getPayrollName(user: Pick<User, 'name' | 'payrollFirstName' | 'payrollLastName'>): PayrollName {
  const words = user.name.split(' ');
  const firstNameWordCount = Math.max(1, Math.floor(words.length / 2));
  return {
    firstName: user.payrollFirstName ?? words.slice(0, firstNameWordCount).join(' '),
    lastName: user.payrollLastName ?? words.slice(firstNameWordCount).join(' '),
    isNameAmbiguous: words.length !== 2 && (user.payrollFirstName === null || user.payrollLastName === null),
  };
}
