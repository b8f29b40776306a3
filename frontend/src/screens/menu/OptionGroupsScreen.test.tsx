import { screen } from '@testing-library/react-native';
import { buildMenu, buildMenuItem, buildOptionGroup } from '../../../test/factories';
import { renderScreen } from '../../../test/renderApp';

it('lists a group with its choices and the number of its items', async () => {
  const item = buildMenuItem({ optionGroupIds: ['size'] });
  const menu = buildMenu([item], { optionGroups: [buildOptionGroup()] });

  await renderScreen('OptionGroups', undefined, { menu });

  expect(screen.getByLabelText('Size, Cup, Bowl, Required · Used by 1 item')).toBeOnTheScreen();
});

it('shows the empty state without groups', async () => {
  await renderScreen('OptionGroups', undefined);

  expect(screen.getByText('No option groups yet')).toBeOnTheScreen();
});
