// i18next needs Intl.PluralRules, and @date-fns/tz reads zone offsets from Intl.DateTimeFormat's
// `longOffset`. Hermes has neither, nor the Intl.Locale that the DateTimeFormat polyfill depends on.
// It does have that polyfill's other dependencies, Intl.getCanonicalLocales and Intl.NumberFormat.
import 'intl-pluralrules';
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
