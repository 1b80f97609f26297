import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { InterfaceLanguageProvider } from './i18n/InterfaceLanguageProvider';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { createStores } from './state/createStores';
import { StoresContext } from './state/storeHooks';
import { ThemeContext } from './theme/ThemeContext';
import { THEMES } from './theme/tokens';

/** Provides the services, stores, theme and interface language to the routes in `children`. */
export function AppRoot({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [stores] = useState(() => createStores(services));
  const language = useStore(stores.settings, ({ settings }) => settings.uiLang);
  const themeSetting = useStore(stores.settings, ({ settings }) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ThemeContext value={THEMES[themeSetting === 'auto' ? systemScheme : themeSetting]}>
          <InterfaceLanguageProvider language={language}>{children}</InterfaceLanguageProvider>
        </ThemeContext>
      </StoresContext>
    </ServicesContext>
  );
}
