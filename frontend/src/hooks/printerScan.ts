import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { ScanListener, ScanProblem } from '../adapters/printerScanner';
import { addNearbyDevice, type NearbyDevice } from '../domain/printers';
import { useAppServices } from './services';

// Also keeps repeated scans under Android's limit of 5 starts per 30 s.
export const SCAN_DURATION_MS = 12_000;

type ScanStatus = 'idle' | 'starting' | 'scanning' | 'finished' | ScanProblem;

interface PrinterScan {
  status: ScanStatus;
  devices: NearbyDevice[];
  startScan(): void;
  stopScan(): void;
}

interface ScanRequest {
  mayRequestPermission: boolean;
}

export function usePrinterScan(startsOnMount: boolean): PrinterScan {
  const { printerScanner } = useAppServices().adapters;
  const [request, setRequest] = useState<ScanRequest | null>(
    startsOnMount ? { mayRequestPermission: true } : null,
  );
  const [status, setStatus] = useState<ScanStatus>(startsOnMount ? 'starting' : 'idle');
  const [devices, setDevices] = useState<NearbyDevice[]>([]);

  function startScan(): void {
    setDevices([]);
    setStatus('starting');
    setRequest({ mayRequestPermission: true });
  }

  function stopScan(): void {
    setStatus('finished');
    setRequest(null);
  }

  useEffect(() => {
    if (!request) return undefined;
    const abortController = new AbortController();
    const listener: ScanListener = {
      onStatus: setStatus,
      onDevice: (device) => setDevices((knownDevices) => addNearbyDevice(knownDevices, device)),
    };
    async function runScan({ mayRequestPermission }: ScanRequest): Promise<void> {
      if (mayRequestPermission) await printerScanner.requestPermission();
      await printerScanner.startScan(listener, abortController.signal);
    }
    runScan(request).catch((error) => {
      console.warn('starting the Bluetooth scan failed', error);
      setStatus('failed');
    });
    return () => abortController.abort();
  }, [printerScanner, request]);

  useEffect(() => {
    if (status !== 'scanning') return undefined;
    const timer = setTimeout(stopScan, SCAN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  // The system reports no change of these two settings, so the scan restarts on return from them.
  useEffect(() => {
    if (status !== 'permissionDenied' && status !== 'locationOff') return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      // Android's permission dialog also changes the app state, so a request here would loop.
      if (appState === 'active') setRequest({ mayRequestPermission: false });
    });
    return () => subscription.remove();
  }, [status]);

  return { status, devices, startScan, stopScan };
}
