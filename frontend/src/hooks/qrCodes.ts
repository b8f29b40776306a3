import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { DocumentExporter, PageFormat, PrintDialogOutcome } from '../adapters/documents';
import { unwrapResponse } from '../api/client';
import type { QrCode } from '../api/types';
import { buildQrSheet } from '../printing/qrSheet';
import { showToast } from '../stores/toastStore';
import { useDeviceSetting } from './deviceSettings';
import { useAppServices, useMembership } from './services';

const QR_CODES_QUERY_KEY = ['qrCodes'];

interface QrSheetOptions {
  qrCodes: QrCode[];
  pageFormat: PageFormat;
}

export function useQrCodesQuery(): UseQueryResult<QrCode[]> {
  const { api } = useAppServices();
  return useQuery({
    queryKey: QR_CODES_QUERY_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/tables/qr-codes'))).qrCodes,
  });
}

export function useReplaceQrCode(tableId: string): UseMutationResult<QrCode, Error, void> {
  const { api, queryClient } = useAppServices();
  const params = { path: { table_id: tableId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/tables/{table_id}/qr-code', { params })),
    onSuccess: (newQrCode) =>
      queryClient.setQueryData<QrCode[]>(QR_CODES_QUERY_KEY, (qrCodes) =>
        qrCodes?.map((qrCode) => (qrCode.tableId === tableId ? newQrCode : qrCode)),
      ),
  });
}

export function useExportQrSheet(
  method: keyof DocumentExporter,
): UseMutationResult<PrintDialogOutcome | void, Error, QrSheetOptions> {
  const { t } = useTranslation();
  const { documentExporter } = useAppServices().adapters;
  const { restaurant } = useMembership();
  const [, setHasExportedQrCodes] = useDeviceSetting('hasExportedQrCodes');
  return useMutation({
    mutationFn: async ({ qrCodes, pageFormat }) =>
      documentExporter[method](await buildQrSheet(restaurant, qrCodes, pageFormat)),
    onSuccess(outcome) {
      if (outcome !== 'cancelled') setHasExportedQrCodes(true);
    },
    onError: () => showToast(t('qrCodes.exportFailed'), 'error'),
  });
}
