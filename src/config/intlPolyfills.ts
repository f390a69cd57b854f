// @date-fns/tz reads zone offsets from Intl.DateTimeFormat's `longOffset`, and i18next needs
// Intl.PluralRules. Hermes has neither, nor the Intl.Locale that both polyfills depend on. It does
// have their other dependencies, Intl.getCanonicalLocales and Intl.NumberFormat.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
