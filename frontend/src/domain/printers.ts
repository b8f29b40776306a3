export const CONNECTION_TYPES = ['bluetooth', 'network'] as const;
export const PAPER_WIDTHS_MM = [58, 80] as const;
const STRONG_SIGNAL_DBM = -70;

export type ConnectionType = (typeof CONNECTION_TYPES)[number];
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

export interface PairedPrinter {
  connectionType: ConnectionType;
  /** The Bluetooth device ID, or the network address. */
  printerId: string;
  printerName: string;
}

export interface NearbyDevice {
  id: string;
  name: string;
  rssiDbm: number | null;
  /** Many printers advertise no service, so false does not rule out a printer. */
  advertisesPrinterService: boolean;
}

export function hasStrongSignal({ rssiDbm }: NearbyDevice): boolean {
  return rssiDbm !== null && rssiDbm >= STRONG_SIGNAL_DBM;
}

/** Orders known printers first, then by discovery, so that a signal change moves no row. */
export function addNearbyDevice(devices: NearbyDevice[], device: NearbyDevice): NearbyDevice[] {
  if (devices.some(({ id }) => id === device.id)) return devices;
  const allDevices = [...devices, device];
  return [
    ...allDevices.filter((candidate) => candidate.advertisesPrinterService),
    ...allDevices.filter((candidate) => !candidate.advertisesPrinterService),
  ];
}
