import { format } from 'date-fns/format';
import type { Locale as DateLocale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { convertDistance } from 'geolib';
import type { i18n as I18n } from 'i18next';
import type { DistanceUnit } from '../domain/preferences';
import type { Language } from './resources';

const DATE_LOCALES: Record<Language, DateLocale> = { en: enGB, de, fr, es };

/** Whole minutes, rounded up, with hours from 60 minutes: 7,190 s is "2 h". */
export function formatDuration({ t }: I18n, durationSec: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('units.minutes', { minutes });
  if (minutes === 0) return t('units.hours', { hours });
  return t('units.hoursAndMinutes', { hours, minutes });
}

export function formatDistance(i18n: I18n, distanceM: number, unit: DistanceUnit): string {
  const distance = convertDistance(distanceM, unit);
  const maximumFractionDigits = distance < 10 ? 1 : 0;
  return i18n.t(`units.${unit}`, {
    distance: distance.toLocaleString(i18n.language, { maximumFractionDigits }),
  });
}

export function formatTimeOfDay(timeMs: number, uses24HourClock: boolean): string {
  return format(timeMs, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

export function formatDate(i18n: I18n, isoDate: string, length: 'short' | 'long'): string {
  return format(isoDate, i18n.t(`units.${length}DatePattern`), {
    locale: DATE_LOCALES[i18n.language as Language],
  });
}
