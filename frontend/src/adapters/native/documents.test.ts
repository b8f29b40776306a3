import * as Print from 'expo-print';
import { AppState, Platform } from 'react-native';
import type { HtmlDocument } from '../documents';
import { systemDocumentExporter } from './documents';

jest.mock('expo-file-system', () => ({}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({}));

const CHECK: HtmlDocument = { title: 'Check', html: '<p>Soup</p>', pageFormat: 'a4' };

it('reports an incomplete print as cancelled', async () => {
  const error = Object.assign(new Error('incomplete'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(Print.printAsync).mockRejectedValueOnce(error);

  expect(await systemDocumentExporter.printDocument(CHECK)).toBe('cancelled');
});

it('reports the outcome as printed only on iOS', async () => {
  AppState.currentState = 'active';

  const outcome = systemDocumentExporter.printDocument(CHECK);
  await jest.runAllTimersAsync();

  expect(await outcome).toBe(Platform.select({ ios: 'printed', android: 'unknown' }));
});

describe('on Android', () => {
  let onResolve: jest.Mock;

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    AppState.currentState = 'background';
    onResolve = jest.fn();
    void systemDocumentExporter.printDocument(CHECK).then(onResolve);
    await jest.runAllTimersAsync();
  });

  afterEach(() => jest.restoreAllMocks());

  it('does not resolve while the app is in the background', () => {
    expect(onResolve).not.toHaveBeenCalled();
  });

  it('resolves when the app becomes active', async () => {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await jest.runAllTimersAsync();

    expect(onResolve).toHaveBeenCalled();
  });
});
