import { OVERTIME_RULES, type OvertimeRule } from '@finish-tally/core/pricing/pricingTypes';
import { sortBy } from 'es-toolkit';

/** A state that spans two zones is listed under the zone of most of its people. */
const STATE_NAMES_BY_TIME_ZONE = {
  'America/New_York': [
    'Connecticut',
    'Delaware',
    'District of Columbia',
    'Florida',
    'Georgia',
    'Indiana',
    'Kentucky',
    'Maine',
    'Maryland',
    'Massachusetts',
    'Michigan',
    'New Hampshire',
    'New Jersey',
    'New York',
    'North Carolina',
    'Ohio',
    'Pennsylvania',
    'Rhode Island',
    'South Carolina',
    'Vermont',
    'Virginia',
    'West Virginia',
  ],
  'America/Chicago': [
    'Alabama',
    'Arkansas',
    'Illinois',
    'Iowa',
    'Kansas',
    'Louisiana',
    'Minnesota',
    'Mississippi',
    'Missouri',
    'Nebraska',
    'North Dakota',
    'Oklahoma',
    'South Dakota',
    'Tennessee',
    'Texas',
    'Wisconsin',
  ],
  'America/Denver': ['Colorado', 'Idaho', 'Montana', 'New Mexico', 'Utah', 'Wyoming'],
  'America/Phoenix': ['Arizona'],
  'America/Los_Angeles': ['California', 'Nevada', 'Oregon', 'Washington'],
  'America/Anchorage': ['Alaska'],
  'Pacific/Honolulu': ['Hawaii'],
};

export interface State {
  name: string;
  timeZone: string;
  overtimeRule: OvertimeRule;
}

/** Each rule other than the federal one is named after its state. */
function getOvertimeRule(stateName: string): OvertimeRule {
  return OVERTIME_RULES.find((rule) => rule === stateName.toLowerCase()) ?? 'federal';
}

export const STATES: State[] = sortBy(
  Object.entries(STATE_NAMES_BY_TIME_ZONE).flatMap(([timeZone, names]) =>
    names.map((name) => ({ name, timeZone, overtimeRule: getOvertimeRule(name) })),
  ),
  ['name'],
);
