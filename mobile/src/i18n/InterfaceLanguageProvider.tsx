import { getLanguageDirection, type TextDirection } from '@mafhoom/common/languages';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { InterfaceLanguage } from '../state/settings';
import { I18N_INSTANCES } from './i18nInstances';

const InterfaceLanguageContext = createContext<InterfaceLanguage>('en');

/** Sets the language of the strings below it. An `InterfaceDirectionView` mirrors their layout. */
export function InterfaceLanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: InterfaceLanguage }>): ReactNode {
  return (
    <InterfaceLanguageContext value={language}>
      <I18nextProvider i18n={I18N_INSTANCES[language]}>{children}</I18nextProvider>
    </InterfaceLanguageContext>
  );
}

export function useInterfaceLanguage(): InterfaceLanguage {
  return use(InterfaceLanguageContext);
}

export function useInterfaceDirection(): TextDirection {
  return getLanguageDirection(useInterfaceLanguage());
}
