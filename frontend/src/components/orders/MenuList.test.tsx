import { fireEvent, screen } from '@testing-library/react-native';
import { buildSnapshot, buildTab, buildTable } from '../../../test/factories';
import { pressControl, renderScreen } from '../../../test/renderApp';

function fireListEvent(eventName: string, payload?: object) {
  return fireEvent(screen.getByRole('heading', { name: 'Popular' }), eventName, payload);
}

function showSections(...sectionIds: string[]) {
  const viewableItems = sectionIds.map((id) => ({ item: { section: { id } } }));
  return fireListEvent('viewableItemsChanged', { viewableItems });
}

beforeEach(async () => {
  const snapshot = buildSnapshot([buildTable({ tab: buildTab() })]);
  await renderScreen('MenuPicker', { tabId: 'tab-1' }, { snapshot });
  await pressControl('Starters');
});

it('keeps a tapped section selected when it cannot scroll to the top', async () => {
  await showSections('popular', 'starters');

  expect(screen.getByRole('radio', { name: 'Starters' })).toBeChecked();
});

it('selects the first visible section after a drag', async () => {
  await fireListEvent('scrollBeginDrag');
  await showSections('popular', 'starters');

  expect(screen.getByRole('radio', { name: 'Popular' })).toBeChecked();
});
