import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Locale } from '../services';

// The regions whose road signs show miles. `usesMetricSystem` is true for the United Kingdom.
const MILE_REGIONS = 'AS GB GG GU IM JE LR MM MP PR US VI'.split(' ');

export function readLocale(): Locale {
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    distanceUnit: MILE_REGIONS.includes(getCountry()) ? 'mi' : 'km',
    uses24HourClock: uses24HourClock(),
  };
}
