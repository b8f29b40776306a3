import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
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

it('removes the last item through the bar', async () => {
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

describe('a custom item with an invalid price', () => {
  beforeEach(async () => {
    await renderPicker();
    await pressControl('Custom item');
    await enterText('Name', 'Corkage');
    await enterText('Price', '1,250');
    await pressControl('Add to the round');
  });

  it('shows the error', () => {
    expect(screen.getByText(/^Enter a price/)).toBeOnTheScreen();
  });

  it('keeps its input', () => {
    expect(screen.getByDisplayValue('Corkage')).toBeOnTheScreen();
  });
});

describe('the search', () => {
  afterEach(() => jest.restoreAllMocks());

  it('lists each item with its category as soon as the field has the focus', async () => {
    await renderPicker();

    fireEvent(screen.getByLabelText('Search the menu'), 'focus');

    expect(screen.getByRole('button', { name: 'Soup, $10.00, Starters' })).toBeOnTheScreen();
  });

  describe('with more results than fit', () => {
    const items = Array.from({ length: 30 }, (_item, index) =>
      buildMenuItem({ id: `item-${index}`, name: `Dish ${index}` }),
    );
    const getResults = () => screen.getAllByRole('button', { name: /^Dish / });

    beforeEach(async () => {
      await renderPicker(buildMenu(items));
      const layout = { width: 390, height: 250 };
      fireEvent(screen.getByTestId('menu-viewport'), 'layout', { nativeEvent: { layout } });
      await enterText('Search the menu', 'dish');
    });

    function scrollResults() {
      const nativeEvent = { contentOffset: { y: 20 }, contentSize: { height: 280 } };
      fireEvent.scroll(screen.getByRole('button', { name: /^Dish 0,/ }), { nativeEvent });
    }

    it('lists those that fill the viewport', () => {
      expect(getResults()).toHaveLength(5);
    });

    it('lists more when they scroll', () => {
      scrollResults();

      expect(getResults()).toHaveLength(10);
    });

    it('returns to the first page for a new query', async () => {
      scrollResults();

      await enterText('Search the menu', 'dis');

      expect(getResults()).toHaveLength(5);
    });
  });

  it('stays open for the next item after it is cleared', async () => {
    await renderPicker();
    await enterText('Search the menu', 'soup');

    await pressControl('Clear the search');

    expect(screen.getByRole('button', { name: 'Soup, $10.00, Starters' })).toBeOnTheScreen();
  });

  it('returns to the categories when it is closed', async () => {
    await renderPicker();
    await enterText('Search the menu', '');

    await pressControl('Close the search');

    expect(screen.getByRole('radio', { name: 'Starters' })).toBeOnTheScreen();
  });

  it("closes with Android's back button", async () => {
    await renderPicker();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await enterText('Search the menu', 'soup');

    // Android calls the newest listener first.
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('radio', { name: 'Starters' })).toBeOnTheScreen();
  });

  it('offers a custom item below its results, with the query as its name', async () => {
    await renderPicker();
    await enterText('Search the menu', 'Sou');

    await pressControl('Add a custom item');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sou');
  });

  it("hides the last line's controls while the keyboard is open on a small phone", async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 360, height: 640, scale: 2, fontScale: 1 });
    jest.mocked(useKeyboardState).mockReturnValue(true);
    await renderPicker();

    await pressSoup();

    expect(screen.queryByRole('button', { name: 'Note' })).toBeNull();
  });
});
