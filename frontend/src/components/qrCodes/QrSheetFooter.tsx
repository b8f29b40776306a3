import { useLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageFormat } from '../../adapters/documents';
import type { QrCode } from '../../api/types';
import { getDefaultPageFormat } from '../../domain/pageFormats';
import { countPages } from '../../domain/qrCodes';
import { useExportQrSheet } from '../../hooks/qrCodes';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

const PAGE_FORMATS: PageFormat[] = ['a4', 'letter'];

export function QrSheetFooter({ qrCodes }: { qrCodes: QrCode[] }): ReactElement {
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();
  const [pageFormat, setPageFormat] = useState(getDefaultPageFormat(regionCode));
  const sharePdf = useExportQrSheet('sharePdf');
  const printDocument = useExportQrSheet('printDocument');
  return (
    <>
      <Row>
        <Fill aria-live="polite">
          <Text preset="label">{t('qrCodes.codeCount', { count: qrCodes.length })}</Text>
          <Text preset="caption" color="textMuted">
            {t('qrCodes.pageCount', { count: countPages(qrCodes.length) })}
          </Text>
        </Fill>
        {PAGE_FORMATS.map((format) => (
          <Chip
            key={format}
            label={t(`qrCodes.pageFormats.${format}`)}
            isSelected={format === pageFormat}
            onPress={() => setPageFormat(format)}
          />
        ))}
      </Row>
      <Row>
        <Button
          label={t('qrCodes.sharePdf')}
          icon="share-outline"
          variant="secondary"
          isExpanded
          isLoading={sharePdf.isPending}
          onPress={() => sharePdf.mutate({ qrCodes, pageFormat })}
        />
        <Button
          label={t('qrCodes.print')}
          icon="print-outline"
          isExpanded
          isLoading={printDocument.isPending}
          onPress={() => printDocument.mutate({ qrCodes, pageFormat })}
        />
      </Row>
    </>
  );
}
