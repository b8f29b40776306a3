import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HtmlDocument } from '../adapters/documents';
import { playHaptic } from '../adapters/haptics';
import type { Tab } from '../api/types';
import { buildCheckContent, buildCheckSummary, type CheckSummary } from '../domain/checkSummary';
import { getDefaultPageFormat } from '../domain/pageFormats';
import { buildCheckHtml } from '../printing/checkHtml';
import { showErrorToast, showToast } from '../stores/toastStore';
import { printCheck } from '../sync/orderActions';
import { printTicketCopy, undoPrintedCheck } from '../sync/printActions';
import { MINUTE_REFRESH_INTERVAL_MS, useServerTime } from './clock';
import { useIsOnline } from './connection';
import { useDeviceSetting } from './deviceSettings';
import { usePrinterSettings } from './printer';
import { useMemberServices, useMembership } from './services';

export interface CheckDestination {
  /** The system's print dialog prints the check instead of the kitchen printer. */
  isDialog: boolean;
  isChangeable: boolean;
  toggleDestination(): void;
}

interface Check {
  summary: CheckSummary;
  destination: CheckDestination;
  /** Its data is false if the waiter cancelled the print dialog. */
  printMutation: UseMutationResult<boolean, Error, void>;
  shareMutation: UseMutationResult<void, Error, void>;
}

/** The check of an open or a closed tab. Printing that of a closed tab changes nothing. */
export function useCheck(tab: Tab, isBySeat: boolean): Check {
  const { t } = useTranslation();
  const services = useMemberServices();
  const { documentExporter } = services.adapters;
  const { member, restaurant } = useMembership();
  const destination = useCheckDestination(tab);
  const serverTime = useServerTime(MINUTE_REFRESH_INTERVAL_MS);
  const pageFormat = getDefaultPageFormat(useLocales()[0].regionCode);
  const content = buildCheckContent(tab, {
    restaurantName: restaurant.name,
    waiterName: member.displayName,
    occurredAt: tab.closedAt ?? new Date(serverTime).toISOString(),
    isBySeat,
  });
  const summary = buildCheckSummary(content, restaurant);

  function buildDocument(): HtmlDocument {
    return { title: summary.title, html: buildCheckHtml(summary), pageFormat };
  }

  async function printWithDialog(): Promise<boolean> {
    const outcome = await documentExporter.printDocument(buildDocument());
    if (outcome === 'cancelled') return false;
    if (tab.status === 'closed') return true;

    const ticket = printCheck(services, tab, isBySeat, { isAlreadyPrinted: true });
    // Undoing a second copy would also take back the first.
    if (outcome === 'unknown' && tab.status === 'open') {
      showToast(t('check.markedPrinted', { table: tab.tableLabel }), 'info', {
        label: t('common.undo'),
        onPress: () => undoPrintedCheck(services, ticket),
      });
    }
    return true;
  }

  async function enqueuePrintJob(): Promise<boolean> {
    if (tab.status === 'closed') {
      printTicketCopy(services, tab.id, {
        id: tab.id,
        kind: 'check',
        round: null,
        content,
        isReprint: true,
      });
    } else {
      printCheck(services, tab, isBySeat);
    }
    playHaptic('success');
    showToast(t('check.sentToPrinter', { table: tab.tableLabel }));
    return true;
  }

  const printMutation = useMutation({
    mutationFn: destination.isDialog ? printWithDialog : enqueuePrintJob,
    onError: showErrorToast,
  });
  const shareMutation = useMutation({
    mutationFn: () => documentExporter.sharePdf(buildDocument()),
    onError: showErrorToast,
  });
  return { summary, destination, printMutation, shareMutation };
}

/** A phone without a printer reaches the kitchen printer through the server and another phone. */
function useCheckDestination(tab: Tab): CheckDestination {
  const hasPrinter = usePrinterSettings().printer !== null;
  const isOnline = useIsOnline();
  const [delegatesChecks, setDelegatesChecks] = useDeviceSetting('delegatesChecks');
  const [isDialogSelected, setIsDialogSelected] = useState(!hasPrinter && !delegatesChecks);
  const isChangeable = hasPrinter || (isOnline && tab.status !== 'closed');

  function toggleDestination(): void {
    if (!hasPrinter) setDelegatesChecks(isDialogSelected);
    setIsDialogSelected(!isDialogSelected);
  }

  return { isDialog: isDialogSelected || !isChangeable, isChangeable, toggleDestination };
}
