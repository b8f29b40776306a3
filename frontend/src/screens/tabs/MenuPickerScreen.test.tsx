import { screen } from '@testing-library/react-native';
import {
  buildMenu,
  buildMenuItem,
  buildOptionGroup,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../../test/factories';
import { enterText, pressControl, renderScreen } from '../../../test/renderApp';

function renderPicker(menu = buildMenu()) {
  return renderScreen(
    'MenuPicker',
    { tabId: 'tab-1' },
    { menu, snapshot: buildSnapshot([buildTable({ tab: buildTab() })]) },
  );
}

/** Searches first, because a popular item has two tiles. */
async function pressSoup() {
  await enterText('Search the menu', 'soup');
  await pressControl(/^Soup, /);
}

it('adds one item for each tap on a tile', async () => {
  await renderPicker();

  await pressSoup();
  await pressSoup();

  expect(screen.getByLabelText('Review round, 2 items, $20.00')).toBeOnTheScreen();
});

it('edits the last item in the bar', async () => {
  await renderPicker();
  await pressSoup();

  await pressControl('Remove Soup');

  expect(screen.getByLabelText('Review round, 0 items, $0.00')).toBeOnTheScreen();
});

it('adds items to the selected seat', async () => {
  await renderPicker();
  await pressControl('Any seat');
  await pressControl('Seat 2');

  await pressSoup();
  await pressControl('Note');

  expect(screen.getByRole('radio', { name: 'Seat 2' })).toBeChecked();
});

it('opens the sheet of an item with a required option group', async () => {
  await renderPicker(
    buildMenu([buildMenuItem({ optionGroupIds: ['size'] })], {
      optionGroups: [buildOptionGroup()],
    }),
  );

  await pressSoup();

  expect(screen.getByRole('radio', { name: 'Bowl +$2.00' })).toBeOnTheScreen();
});

it('refuses to add a sold-out item', async () => {
  await renderPicker(buildMenu([buildMenuItem({ soldOut: true })]));
  await pressSoup();

  await pressControl('Add · $10.00');

  expect(screen.getByText('Soup is sold out')).toBeOnTheScreen();
});

it('hides an inactive item', async () => {
  await renderPicker(buildMenu([buildMenuItem({ active: false })]));

  expect(screen.getByText('The menu is empty')).toBeOnTheScreen();
});

it("keeps a custom item's input when its price is invalid", async () => {
  await renderPicker();
  await pressControl('Custom item');
  await enterText('Name', 'Corkage');
  await enterText('Price', '1,250');

  await pressControl('Add to the round');

  expect(screen.getByText(/^Enter a price/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Corkage')).toBeOnTheScreen();
});
