import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QrCode } from '../../api/types';
import { useReplaceQrCode } from '../../hooks/qrCodes';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface ReplaceQrCodeSheetProps {
  qrCode: QrCode;
  onReplaced(newQrCode: QrCode): void;
  onCancel(): void;
}

export function ReplaceQrCodeSheet({
  qrCode: { tableId, label },
  onReplaced,
  onCancel,
}: ReplaceQrCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const replaceQrCode = useReplaceQrCode(tableId);
  return (
    <ConfirmationSheet
      title={t('qrCodes.replace.title', { label })}
      message={t('qrCodes.replace.message')}
      confirmLabel={t('qrCodes.replace.confirm', { label })}
      isDestructive
      isSubmitting={replaceQrCode.isPending}
      error={replaceQrCode.error}
      onConfirm={() => replaceQrCode.mutate(undefined, { onSuccess: onReplaced })}
      onCancel={onCancel}
    />
  );
}
