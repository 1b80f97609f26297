export { CrashScreen as ErrorBoundary } from '../modules/shell/ui/CrashScreen';
export { RootLayout as default } from '../modules/shell/ui/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
