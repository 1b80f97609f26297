import type { ReactNode } from 'react';
import { ScanProvider } from '../modules/camera/ui/ScanProvider';
import { RootLayout } from '../modules/shell/ui/RootLayout';

export { CrashScreen as ErrorBoundary } from '../modules/shell/ui/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactNode {
  return (
    <ScanProvider>
      <RootLayout />
    </ScanProvider>
  );
}
