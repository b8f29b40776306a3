import { screen } from '@testing-library/react-native';
import { buildQrCode, buildRestaurant, buildSnapshot, buildTable } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakes/FakeServer';
import type { FakeAdapters } from '../../../test/fakes/adapters';
import { pressControl, renderScreen } from '../../../test/renderApp';
import type { HtmlDocument } from '../../adapters/documents';
import type { QrCode } from '../../api/types';
import { buildQrSheet } from '../../printing/qrSheet';

const ZONES = ['Main room', 'Terrace', 'Bar'].map((name) => ({ id: name, name }));
const T1 = buildQrCode('T1', { zoneId: 'Main room' });
const P1 = buildQrCode('P1', { zoneId: 'Terrace' });
const B1 = buildQrCode('B1', { zoneId: 'Bar' });
const REPLACE_T1_ROUTE = `POST /tables/${T1.tableId}/qr-code`;

async function openQrCodes(qrCodes = [T1, P1, B1]): Promise<FakeAdapters> {
  const tables = qrCodes.map(({ tableId, label, zoneId }) =>
    buildTable({ id: tableId, label, zoneId }),
  );
  const snapshot = { ...buildSnapshot(tables), zones: ZONES };
  const adapters = await renderScreen('Home', { screen: 'More' }, { snapshot });
  adapters.network.setHandler('GET /tables/qr-codes', () => ({ qrCodes }));
  await pressControl(/^Table QR codes/);
  return adapters;
}

function buildLetterSheet(qrCodes: QrCode[]): Promise<HtmlDocument> {
  return buildQrSheet(buildRestaurant(), qrCodes, 'letter');
}

it('prints every table by default', async () => {
  const { documentExporter } = await openQrCodes();

  await pressControl('Print');

  expect(documentExporter.printDocument).toHaveBeenCalledWith(await buildLetterSheet([T1, P1, B1]));
});

it('prints the selected zones', async () => {
  const { documentExporter } = await openQrCodes();

  await pressControl('Terrace');
  await pressControl('Bar');
  await pressControl('Print');

  expect(documentExporter.printDocument).toHaveBeenCalledWith(await buildLetterSheet([P1, B1]));
});

it('prints the selected tables', async () => {
  const { documentExporter } = await openQrCodes();

  await pressControl('QR code of B1');
  await pressControl('QR code of T1');
  await pressControl('Print');

  expect(documentExporter.printDocument).toHaveBeenCalledWith(await buildLetterSheet([T1, B1]));
});

it('omits a selected table that the zone filter hides', async () => {
  const { documentExporter } = await openQrCodes();

  await pressControl('QR code of T1');
  await pressControl('Terrace');
  await pressControl('Print');

  expect(documentExporter.printDocument).toHaveBeenCalledWith(await buildLetterSheet([P1]));
});

it('clears the selection on All', async () => {
  await openQrCodes();
  await pressControl('Terrace');
  await pressControl('QR code of P1');

  await pressControl('All');

  expect(screen.getByText('3 codes')).toBeOnTheScreen();
});

it('shares a PDF in the selected page format', async () => {
  const { documentExporter } = await openQrCodes();

  await pressControl('A4');
  await pressControl('Share PDF');

  expect(documentExporter.sharePdf).toHaveBeenCalledWith(
    expect.objectContaining({ pageFormat: 'a4' }),
  );
});

it('reports a failed export', async () => {
  const { documentExporter } = await openQrCodes();
  documentExporter.printDocument.mockRejectedValue(new Error('no print service'));

  await pressControl('Print');

  expect(screen.getByText('The sheet could not be created. Try again.')).toBeOnTheScreen();
});

it('prints only the new code after a replacement', async () => {
  const { documentExporter, network } = await openQrCodes();
  const newQrCode = { ...T1, url: 'https://cloche.example/call/new-token' };
  network.setHandler(REPLACE_T1_ROUTE, () => newQrCode);

  await pressControl('Replace the code of T1');
  await pressControl('Replace T1’s code');
  await pressControl('Print');

  expect(documentExporter.printDocument).toHaveBeenCalledWith(await buildLetterSheet([newQrCode]));
});

it('shows why a replacement failed', async () => {
  const { network } = await openQrCodes();
  network.setHandler(REPLACE_T1_ROUTE, () => createErrorResponse(404, 'not_found'));

  await pressControl('Replace the code of T1');
  await pressControl('Replace T1’s code');

  expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
});

it('leads to the map when there is no table', async () => {
  await openQrCodes([]);

  await pressControl('Go to the tables');

  expect(screen.getByText('No tables yet')).toBeOnTheScreen();
});

it('loads the codes on Try again after a failed load', async () => {
  const { network } = await renderScreen('QrCodes', undefined);
  network.setHandler('GET /tables/qr-codes', () => ({ qrCodes: [T1] }));

  await pressControl('Try again');

  expect(screen.getByText('1 table · 4 per page')).toBeOnTheScreen();
});
