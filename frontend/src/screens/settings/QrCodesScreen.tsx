import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QrCode } from '../../api/types';
import { QrCodeGrid } from '../../components/qrCodes/QrCodeGrid';
import { QrSheetFooter } from '../../components/qrCodes/QrSheetFooter';
import { QrZoneFilter } from '../../components/qrCodes/QrZoneFilter';
import { ReplaceQrCodeSheet } from '../../components/qrCodes/ReplaceQrCodeSheet';
import { AppScreen } from '../../components/shell/AppScreen';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { QR_CODES_PER_PAGE } from '../../domain/qrCodes';
import { useQrCodeSelection } from '../../hooks/qrCodeSelection';
import { useQrCodesQuery } from '../../hooks/qrCodes';
import type { MemberScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toastStore';

export function QrCodesScreen({ navigation }: MemberScreenProps<'QrCodes'>): ReactElement {
  const { t } = useTranslation();
  const query = useQrCodesQuery();
  const qrCodes = query.data ?? [];
  const hasQrCodes = qrCodes.length > 0;
  const selection = useQrCodeSelection(qrCodes);
  const [qrCodeToReplace, setQrCodeToReplace] = useState<QrCode | null>(null);
  const closeSheet = (): void => setQrCodeToReplace(null);
  const subtitle = t('qrCodes.subtitle', { count: qrCodes.length, perPage: QR_CODES_PER_PAGE });

  function selectNewQrCode({ tableId, label }: QrCode): void {
    closeSheet();
    selection.selectSingleTable(tableId);
    showToast(t('qrCodes.replace.done', { label }));
  }

  function renderContent(): ReactElement {
    if (!hasQrCodes) {
      return (
        <EmptyState
          icon="qr-code-outline"
          title={t('qrCodes.empty.title')}
          message={t('qrCodes.empty.message')}
        >
          <Button
            label={t('qrCodes.empty.action')}
            onPress={() => navigation.popTo('Home', { screen: 'Tables' })}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <QrZoneFilter selection={selection} />
        <QrCodeGrid selection={selection} onReplace={setQrCodeToReplace} />
      </>
    );
  }

  return (
    <AppScreen
      title={t('qrCodes.title')}
      subtitle={hasQrCodes ? subtitle : undefined}
      footer={hasQrCodes && <QrSheetFooter qrCodes={selection.printableQrCodes} />}
    >
      <QueryContent query={query} skeletonColumnCount={2}>
        {renderContent}
      </QueryContent>
      <BottomSheet onClose={closeSheet}>
        {qrCodeToReplace && (
          <ReplaceQrCodeSheet
            qrCode={qrCodeToReplace}
            onReplaced={selectNewQrCode}
            onCancel={closeSheet}
          />
        )}
      </BottomSheet>
    </AppScreen>
  );
}
