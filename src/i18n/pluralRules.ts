// Hermes has no Intl.PluralRules, and i18next's fallback would not know that Hindi counts 0 as "one".
import 'intl-pluralrules';
