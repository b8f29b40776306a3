import type { ReactElement } from 'react';
import type { Line } from '../../api/types';
import { useTabActions } from '../../hooks/tabActions';
import type { TabSheets } from '../../hooks/tabSheets';
import { ItemSheet } from '../orders/ItemSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { CancelLineSheet } from './CancelLineSheet';
import { CloseTabSheet } from './CloseTabSheet';
import { PartySheet } from './PartySheet';
import type { TabScreenData } from './TabScreenLoader';
import { UnavailableLinesSheet } from './UnavailableLinesSheet';
import { UnsentDraftSheet } from './UnsentDraftSheet';

interface TabDetailSheetProps extends TabScreenData {
  sheets: TabSheets;
  onRepeat(lines: Line[]): void;
}

export function TabDetailSheet({ tab, menu, sheets, onRepeat }: TabDetailSheetProps): ReactElement {
  const { cancelSentLine } = useTabActions(tab, menu);
  const { sheet, closeSheet } = sheets;

  function renderContent(): ReactElement | undefined {
    switch (sheet?.kind) {
      case 'draftLine':
        return (
          <ItemSheet
            key={sheet.line.id}
            tab={tab}
            menu={menu}
            initialLine={sheet.line}
            onClose={closeSheet}
          />
        );
      case 'sentLine':
        return (
          <CancelLineSheet
            key={sheet.line.id}
            line={sheet.line}
            onCancelLine={(cancellation) => {
              closeSheet();
              cancelSentLine(sheet.line, cancellation);
            }}
            onRepeat={() => onRepeat([sheet.line])}
            onClose={closeSheet}
          />
        );
      case 'party':
        return <PartySheet tab={tab} onClose={closeSheet} />;
      case 'unavailableLines':
        return (
          <UnavailableLinesSheet
            tabId={tab.id}
            menu={menu}
            onSend={() => sheets.sendRound(sheet.nextOperation)}
            onClose={closeSheet}
          />
        );
      case 'unsentDraft':
        return (
          <UnsentDraftSheet
            lines={sheet.lines}
            onSend={() => sheets.requestSend(sheet.nextOperation)}
            onDiscard={() => sheets.discardDraft(sheet.nextOperation)}
          />
        );
      case 'close':
        return <CloseTabSheet currentTab={tab} onClose={closeSheet} />;
    }
  }

  return <BottomSheet onClose={closeSheet}>{renderContent()}</BottomSheet>;
}
