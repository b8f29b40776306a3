import { screen } from '@testing-library/react-native';
import { buildMenu, buildOptionGroup } from '../../../test/factories';
import { enterText, pressControl, renderScreen } from '../../../test/renderApp';

it('saves a choice without an extra charge as free', async () => {
  const { network } = await renderScreen('OptionGroupEditor', {});

  await enterText('Group name', 'Cooking');
  await enterText('Choice 1', 'Rare');
  await pressControl('Save');

  expect(network.listRequestBodies('POST /menu/option-groups')).toMatchObject([
    { name: 'Cooking', choices: [{ id: null, name: 'Rare', priceCents: 0 }] },
  ]);
});

it('keeps the ID of a choice when an earlier one is removed', async () => {
  const menu = buildMenu([], { optionGroups: [buildOptionGroup()] });
  const { network } = await renderScreen('OptionGroupEditor', { groupId: 'size' }, { menu });

  await pressControl('Remove choice 1');
  await pressControl('Save');

  expect(network.listRequestBodies('PUT /menu/option-groups/size')).toMatchObject([
    { choices: [{ id: 'bowl', name: 'Bowl', priceCents: 200 }] },
  ]);
});

it('refuses to remove the only choice', async () => {
  await renderScreen('OptionGroupEditor', {});

  await pressControl('Remove choice 1');

  expect(screen.getByText('A group needs at least one choice')).toBeOnTheScreen();
});

it('repeats the ID of a new group when saving is retried', async () => {
  const { network } = await renderScreen('OptionGroupEditor', {});
  await enterText('Group name', 'Cooking');
  await enterText('Choice 1', 'Rare');

  await pressControl('Save');
  await pressControl('Save');

  const [firstBody, secondBody] = network.listRequestBodies('POST /menu/option-groups');
  expect(firstBody).toHaveProperty('id');
  expect(secondBody).toEqual(firstBody);
});
