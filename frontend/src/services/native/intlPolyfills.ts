// Hermes has a partial Intl that differs between iOS and Android, so each polyfill is forced.
// Import this module first, and keep its order: each polyfill depends on those above it.
// The polyfills default to UTC and cannot report the device's time zone, so always pass `timeZone`.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js';
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
// Numbers have the US format in both languages.
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/locale-data/es.js';
// The smaller add-golden-tz set lacks US zones such as America/Adak, America/Nome and Pacific/Pago_Pago.
import '@formatjs/intl-datetimeformat/add-all-tz.js';
