import type { ReactElement } from 'react';
import type { Table, Zone } from '../../api/types';
import { AddTablesSheet } from './AddTablesSheet';
import { ChangeZoneSheet, DeleteTableSheet, RenameTableSheet } from './TableSheets';
import { DeleteZoneSheet, ZoneSheet } from './ZoneSheets';

export type EditorSheet =
  | { kind: 'addTables' }
  | { kind: 'renameTable' | 'changeZone' | 'deleteTable'; table: Table }
  | { kind: 'saveZone'; zone?: Zone }
  | { kind: 'deleteZone'; zone: Zone };

interface EditorSheetContentProps {
  sheet: EditorSheet;
  zoneId: string | undefined;
  onChangeSheet(sheet: EditorSheet | null): void;
  /** Closes the sheet and shows the zone, with the table selected if there is one. */
  onShowResult(zoneId: string | undefined, tableId?: string): void;
}

export function EditorSheetContent({
  sheet,
  zoneId,
  onChangeSheet,
  onShowResult,
}: EditorSheetContentProps): ReactElement {
  const closeSheet = (): void => onChangeSheet(null);
  switch (sheet.kind) {
    case 'addTables':
      return (
        <AddTablesSheet zoneId={zoneId} onAdded={(tableId) => onShowResult(zoneId, tableId)} />
      );
    case 'renameTable':
      return <RenameTableSheet key={sheet.table.id} table={sheet.table} onClose={closeSheet} />;
    case 'changeZone':
      return (
        <ChangeZoneSheet
          table={sheet.table}
          onMoved={(targetZoneId) => onShowResult(targetZoneId, sheet.table.id)}
        />
      );
    case 'deleteTable':
      return <DeleteTableSheet table={sheet.table} onClose={closeSheet} />;
    case 'saveZone':
      return (
        <ZoneSheet
          key={sheet.zone?.id}
          zone={sheet.zone}
          onSaved={(zone) => onShowResult(zone.id)}
          onDelete={(zone) => onChangeSheet({ kind: 'deleteZone', zone })}
        />
      );
    case 'deleteZone':
      return <DeleteZoneSheet zone={sheet.zone} onClose={closeSheet} />;
  }
}
