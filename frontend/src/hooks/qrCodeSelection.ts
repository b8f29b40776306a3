import { useState } from 'react';
import type { QrCode } from '../api/types';
import { filterQrCodes } from '../domain/qrCodes';

export interface QrCodeSelection {
  zoneIds: string[];
  tableIds: string[];
  /** The codes of the selected zones, or of every zone. */
  visibleQrCodes: QrCode[];
  /** The visible codes of the selected tables, or every visible code. */
  printableQrCodes: QrCode[];
  toggleZone(zoneId: string): void;
  toggleTable(tableId: string): void;
  selectSingleTable(tableId: string): void;
  clearSelection(): void;
}

export function useQrCodeSelection(qrCodes: QrCode[]): QrCodeSelection {
  const [zoneIds, setZoneIds] = useState<string[]>([]);
  const [tableIds, setTableIds] = useState<string[]>([]);
  const visibleQrCodes = filterQrCodes(qrCodes, 'zoneId', zoneIds);
  return {
    zoneIds,
    tableIds,
    visibleQrCodes,
    printableQrCodes: filterQrCodes(visibleQrCodes, 'tableId', tableIds),
    toggleZone: (zoneId) => setZoneIds((ids) => toggleId(ids, zoneId)),
    toggleTable: (tableId) => setTableIds((ids) => toggleId(ids, tableId)),
    selectSingleTable: (tableId) => setTableIds([tableId]),
    clearSelection() {
      setZoneIds([]);
      setTableIds([]);
    },
  };
}

function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}
