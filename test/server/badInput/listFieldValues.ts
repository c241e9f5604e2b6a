import type { RequestField } from '../access/support/requestFields';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
/** In a query or a form, `undefined` omits the key and an array repeats it. */
const WRONG_TYPES = [undefined, null, true, 0, '', 'text', 'a\0b', ['a', 'b'], [[null]], { toString: 1 }];
const DATES = ['0000-01-01', '1999-12-31', '2000-01-01', '2027-02-30', '2027-03-14', '2099-12-31', '9999-12-31'];
const CURSOR_KEYS = ['0', '-1', '1.5', '9'.repeat(30), '2027-01-08', '2027-13-45T99:99:99Z', '0000-01-01', 'T', '-'];

const VALUES_BY_FORMAT = {
  uuid: [NIL_ID, NIL_ID.replaceAll('0', 'F'), NIL_ID.slice(1), '-'.repeat(36)],
  date: [...DATES, '1/8/2027'],
  'date-time': [...DATES.map((date) => `${date}T00:00:00+23:59`), '2027-01-07T13:00:00.000000001Z', '2027-01-07T07:00'],
  email: ['a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com', `${'a'.repeat(242)}@example.com`],
};

function listTexts({ maxLength = 1000 }): string[] {
  const boundaryTexts = [
    'W'.repeat(maxLength),
    'W'.repeat(maxLength + 1),
    '😀'.repeat(maxLength / 2),
    'a\n'.repeat(maxLength / 2),
  ];
  return [...boundaryTexts, ' \t\n', '\ud800', '\u202e\u200b\u0007\uffff', `'"; -- ? ?? :name $1 %_\\`, '__proto__'];
}

function listNumbers({ minimum = 0, maximum = Number.MAX_SAFE_INTEGER }): number[] {
  return [minimum, minimum - 1, maximum, maximum + 1, 1, 0.01, 0.001, 2 ** 31, Number.MAX_VALUE, Number.MIN_VALUE];
}

function listBoundaryValues({ path, jsonSchema }: RequestField, validValue): unknown[] {
  const { type, format, maxItems } = jsonSchema;
  if (path === 'query.cursor') return [...CURSOR_KEYS.map((key) => `${key}_${NIL_ID}`), `1_${'-'.repeat(36)}`];
  if (jsonSchema.enum) return jsonSchema.enum;
  if (format in VALUES_BY_FORMAT) return VALUES_BY_FORMAT[format];
  if (type === 'string') return listTexts(jsonSchema);
  if (type === 'number' || type === 'integer') return listNumbers(jsonSchema);
  if (type === 'array')
    return [0, 2, maxItems, maxItems + 1, 10_000].map((length) => Array(length).fill(validValue?.[0]));
  return [false];
}

/** Lists values of the wrong type, and those at and just past each bound of the field's schema. */
export function listFieldValues(field: RequestField, validValue: unknown): unknown[] {
  return [...WRONG_TYPES, ...listBoundaryValues(field, validValue)];
}
