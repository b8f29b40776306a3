import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER_WIDTHS_MM, type PairedPrinter } from '../../domain/printers';
import { useClockOffset, useElapsedMinutes } from '../../hooks/clock';
import { useFormatters } from '../../hooks/formatters';
import { usePrinterSettings, usePrintTestTicket } from '../../hooks/printer';
import { useAppServices } from '../../hooks/services';
import { useHasLargeText } from '../../styles/fontScale';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { Chip } from '../ui/Chip';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { PrinterFailureBanner } from './PrinterFailureBanner';

const MAX_RELATIVE_TIME_MINUTES = 59;

interface PairedPrinterCardProps {
  printer: PairedPrinter;
  onForget(): void;
}

export function PairedPrinterCard({ printer, onForget }: PairedPrinterCardProps): ReactElement {
  const { t } = useTranslation();
  const { printerSettingsStore } = useAppServices();
  const { paperWidthMm, lastPrintedAt } = usePrinterSettings();
  const testPrint = usePrintTestTicket();
  const lastPrintedLabel = useLastPrintedLabel(lastPrintedAt);
  // With large text, the printer's name needs the badge's width.
  const hasBadge = !useHasLargeText();
  return (
    <Card>
      <CardHeading icon="print" title={printer.printerName} message={lastPrintedLabel}>
        {hasBadge && <Badge label={t('printer.paired')} tone="success" icon="checkmark" />}
      </CardHeading>
      <Row role="radiogroup" accessibilityLabel={t('printer.paperWidth')}>
        <Fill>
          <Text preset="label">{t('printer.paperWidth')}</Text>
        </Fill>
        {PAPER_WIDTHS_MM.map((width) => (
          <Chip
            key={width}
            label={t('printer.millimeters', { width })}
            isSelected={width === paperWidthMm}
            onPress={() => printerSettingsStore.setState({ paperWidthMm: width })}
          />
        ))}
      </Row>
      <Row>
        <Button
          label={t('printer.test.action')}
          shape="compact"
          isLoading={testPrint.isPending}
          isExpanded
          onPress={() => testPrint.mutate()}
        />
        <Button
          label={t('printer.forget.action')}
          shape="compact"
          variant="secondary"
          onPress={onForget}
        />
      </Row>
      {testPrint.error && (
        <PrinterFailureBanner
          title={t('printer.test.failed')}
          error={testPrint.error}
          connectionType={printer.connectionType}
        />
      )}
    </Card>
  );
}

function useLastPrintedLabel(lastPrintedAt: string | null): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const clockOffsetMs = useClockOffset();
  // lastPrintedAt is on the phone's clock, and elapsed times are on the server's.
  const printedAt = lastPrintedAt
    ? addMilliseconds(lastPrintedAt, clockOffsetMs).toISOString()
    : undefined;
  const minutes = useElapsedMinutes(printedAt);
  if (!printedAt) return t('printer.lastPrinted.never');
  if (minutes === 0) return t('printer.lastPrinted.justNow');
  if (minutes <= MAX_RELATIVE_TIME_MINUTES) return t('printer.lastPrinted.minutesAgo', { minutes });
  return t('printer.lastPrinted.at', { time: formatDateTime(printedAt) });
}
