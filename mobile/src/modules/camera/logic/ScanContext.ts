import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ScanController } from './ScanController';
import type { ScanState } from './scanState';

export const ScanContext = createContext<ScanController | null>(null);

export function useScanController(): ScanController {
  const controller = use(ScanContext);
  if (!controller) throw new Error('useScanController requires a ScanProvider');
  return controller;
}

export function useScan<T>(selector: (state: ScanState) => T): T {
  return useStore(useScanController().store, selector);
}
