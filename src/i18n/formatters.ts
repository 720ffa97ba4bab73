import { memoize } from 'es-toolkit';

import { KM_PER_UNIT, type DistanceUnit } from '@model/viewSettings';

import { i18n } from './i18n';
import type { UiLanguage } from './languages';

const BYTE_UNITS = ['KB', 'MB', 'GB'];
/** Decimal units, as the storage settings of iOS and Android show them. */
const BYTE_UNIT_FACTOR = 1000;
/** Smaller quantities are shown with one decimal. */
const MIN_ROUNDED_QUANTITY = 10;

/** Heights are in metres beside kilometres, and in feet beside miles. */
const METERS_PER_HEIGHT_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 0.3048 };

export interface Formatters {
  distanceUnit: DistanceUnit;
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  formatPercent: (fraction: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatArea: (areaKm2: number) => string;
  formatHeight: (heightM: number) => string;
  formatDischarge: (cubicMetersPerSecond: number) => string;
  formatBytes: (byteCount: number) => string;
  /** "Today", "Yesterday" or a short date, with the year unless it is the current one. */
  formatDate: (isoDate: string) => string;
}

export function createFormatters(language: UiLanguage, distanceUnit: DistanceUnit): Formatters {
  const t = i18n.getFixedT(language);
  const kmPerUnit = KM_PER_UNIT[distanceUnit];
  const metersPerUnit = METERS_PER_HEIGHT_UNIT[distanceUnit];
  // Constructing an Intl formatter is slow on Hermes.
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(language, { maximumFractionDigits }),
  );

  function formatNumber(value: number, maxFractionDigits = 0): string {
    return getNumberFormat(maxFractionDigits).format(value);
  }

  function formatQuantity(value: number): string {
    return formatNumber(value, value < MIN_ROUNDED_QUANTITY ? 1 : 0);
  }

  function formatBytes(byteCount: number): string {
    let value = byteCount / BYTE_UNIT_FACTOR;
    let unitIndex = 0;
    while (Math.round(value) >= BYTE_UNIT_FACTOR && unitIndex < BYTE_UNITS.length - 1) {
      value /= BYTE_UNIT_FACTOR;
      unitIndex += 1;
    }
    return `${formatQuantity(value)} ${BYTE_UNITS[unitIndex]}`;
  }

  function formatDate(isoDate: string): string {
    const date = new Date(isoDate);
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (date.toDateString() === today.toDateString()) return t('common.today');
    if (date.toDateString() === yesterday.toDateString()) return t('common.yesterday');
    const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
    return date.toLocaleDateString(language, { year, month: 'short', day: 'numeric' });
  }

  return {
    distanceUnit,
    formatNumber,
    formatBytes,
    formatDate,
    formatPercent: (fraction) => `${formatNumber(fraction * 100)}%`,
    formatDistance: (distanceKm) =>
      t(`common.distance.${distanceUnit}`, { value: formatQuantity(distanceKm / kmPerUnit) }),
    formatHeight: (heightM) =>
      t(`common.height.${distanceUnit}`, { value: formatNumber(heightM / metersPerUnit) }),
    formatDischarge: (cubicMetersPerSecond) =>
      t(`common.discharge.${distanceUnit}`, {
        value: formatNumber(cubicMetersPerSecond / metersPerUnit ** 3),
      }),
    formatArea: (areaKm2) =>
      t(`common.area.${distanceUnit}`, { value: formatQuantity(areaKm2 / kmPerUnit ** 2) }),
  };
}
