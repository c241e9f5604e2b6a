import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import { en } from '../../../frontend/src/locales/en';
import { es } from '../../../frontend/src/locales/es';

const CODES_BY_TEMPLATE = {
  '${kind}_locked': ['proposal_locked', 'change_order_locked'],
  'quickbooks_too_many_${unit}': ['quickbooks_too_many_invoices', 'quickbooks_too_many_lines'],
};
/** Only the website's forms receive these, and it has its own texts. */
const WEBSITE_CODES = ['password_incorrect', 'confirmation_mismatch', 'reset_link_invalid'];
/** No route attempts the writes that these forbid. */
const UNREACHABLE_CONSTRAINTS = [
  'users_one_owner',
  'projects_one_built_in',
  'pay_statement_immutable',
  'plan_orders_one_current',
];

const CODE_PATTERNS = [
  // The first string among the arguments, and then the second branch of a conditional one.
  /(?:new (?:Api|Unauthorized|Forbidden|Conflict|Validation)Error|describeRule)\([^'`)]*['`](.+?)['`](?: : '(\w+)')?/g,
  /constraint (\w+) (?:check|unique|exclude)/g,
  /constraint = '(\w+)'/g,
  /create unique index (\w+) on /g,
];

function readSources(workspace: string): string {
  const directory = join(import.meta.dirname, '../../..', workspace, 'src');
  const fileNames = readdirSync(directory, { recursive: true }).filter((name) => /(?<!\.test)\.ts$/.test(name));
  return fileNames.map((name) => readFileSync(join(directory, name), 'utf8')).join('\n');
}

const sources = readSources('backend') + readSources('core');
const errorCodes = uniq(
  CODE_PATTERNS.flatMap((pattern) => [...sources.matchAll(pattern)].flatMap((match) => match.slice(1))),
)
  .filter((code) => code && !WEBSITE_CODES.includes(code) && !UNREACHABLE_CONSTRAINTS.includes(code))
  .flatMap((code) => CODES_BY_TEMPLATE[code] ?? code);

it('finds the codes of services, middleware, schemas, constraints, indexes and triggers', () => {
  expect(errorCodes).toEqual(
    expect.arrayContaining([
      'plan_limit_reached',
      'request_too_large',
      'period_too_long',
      'pay_rate_date_taken',
      'already_clocked_in',
      'opening_balances_locked',
    ]),
  );
});

it.each(Object.entries({ en, es }))('has wording in locale %s for every error code', (_language, { errors }) => {
  expect(errorCodes.filter((code) => !(code in errors))).toEqual([]);
});
