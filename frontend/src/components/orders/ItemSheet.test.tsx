import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildMenu,
  buildMenuItem,
  buildOptionGroup,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../../test/factories';
import { enterText, pressControl, renderScreen } from '../../../test/renderApp';

it.each([
  { fontScale: 1, expectedLabel: 'Add · $123,456.00' },
  { fontScale: 1.3, expectedLabel: 'Add $123,456.00' },
])(
  'labels the button "$expectedLabel" at font scale $fontScale',
  async ({ fontScale, expectedLabel }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    const item = buildMenuItem({ priceCents: 12_345_600, optionGroupIds: ['size'] });
    const menu = buildMenu([item], { optionGroups: [buildOptionGroup()] });
    const snapshot = buildSnapshot([buildTable({ tab: buildTab() })]);
    await renderScreen('MenuPicker', { tabId: 'tab-1' }, { menu, snapshot });
    await enterText('Search the menu', 'soup');

    await pressControl(/^Soup, /);

    expect(screen.getByLabelText('Add · $123,456.00')).toHaveTextContent(expectedLabel);
  },
);
