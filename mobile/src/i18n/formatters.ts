import { AUTO_DETECT } from '@mafhoom/common/api';
import { findLanguage } from '@mafhoom/common/languages';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import type { InterfaceLanguage } from '../state/settings';
import { I18N_INSTANCES } from './i18nInstances';
import { useInterfaceLanguage } from './InterfaceLanguageProvider';

export interface Formatters {
  /** Returns the name of a bundled record, such as a category, in the interface language. */
  formatName(record: { nameAr: string; nameEn: string }): string;
  /** Accepts a language code or `auto`. */
  formatLanguage(code: string): string;
  formatPair(source: string, target: string): string;
  /** Formats the local calendar day of an ISO 8601 time. */
  formatDay(time: string): string;
  formatTime(time: string): string;
}

function createFormatters(interfaceLanguage: InterfaceLanguage): Formatters {
  const { t } = I18N_INSTANCES[interfaceLanguage];
  const locale = interfaceLanguage === 'ar' ? ar : enUS;

  const formatName: Formatters['formatName'] = ({ nameAr, nameEn }) =>
    interfaceLanguage === 'ar' ? nameAr : nameEn;

  function formatLanguage(code: string): string {
    if (code === AUTO_DETECT) return t('languages.detect');
    const language = findLanguage(code);
    return language ? formatName(language) : t('languages.unknown');
  }

  return {
    formatName,
    formatLanguage,
    formatPair: (source, target) =>
      t('languages.pair', { source: formatLanguage(source), target: formatLanguage(target) }),
    formatDay(time) {
      if (isToday(time)) return t('common.today');
      if (isYesterday(time)) return t('common.yesterday');
      return format(time, isThisYear(time) ? 'EEEE d MMMM' : 'd MMMM y', { locale });
    },
    formatTime: (time) => format(time, 'H:mm', { locale }),
  };
}

const FORMATTERS = { ar: createFormatters('ar'), en: createFormatters('en') };

export function useFormatters(): Formatters {
  return FORMATTERS[useInterfaceLanguage()];
}
