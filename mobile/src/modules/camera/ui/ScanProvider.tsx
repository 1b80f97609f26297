import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import { useReportUnsavedWork } from '../../../state/storeHooks';
import { ScanContext } from '../logic/ScanContext';
import { ScanController } from '../logic/ScanController';

/**
 * Holds the scan that Camera and Page Review share. The recognizer's host is outside the navigator,
 * which detaches covered screens from the window and would thereby suspend a WebView.
 */
export function ScanProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [controller] = useState(() => new ScanController(services));
  const hasPages = useStore(controller.store, ({ pages }) => pages.length > 0);
  useReportUnsavedWork('scan', hasPages);
  useEffect(() => () => controller.closeScan(), [controller]);
  return (
    <ScanContext value={controller}>
      <services.textRecognition.Host />
      {children}
    </ScanContext>
  );
}
