import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { advanceTime, pressControl } from '../../../test/renderApp';
import { BottomSheet } from './BottomSheet';
import { SheetContent } from './SheetContent';
import { TextField } from './TextField';

function NameField() {
  const [name, setName] = useState('Corkage');
  return <TextField label="Name" value={name} onChangeText={setName} />;
}

async function renderSheet() {
  const onClose = jest.fn();
  render(
    <BottomSheet onClose={onClose}>
      <SheetContent title="Custom item">
        <NameField />
      </SheetContent>
    </BottomSheet>,
  );
  await advanceTime();
  return onClose;
}

it('closes on a tap above it', async () => {
  const onClose = await renderSheet();

  await pressControl('Dismiss');

  expect(onClose).toHaveBeenCalled();
});

it('stays open on a tap above it while the keyboard shows', async () => {
  const onClose = await renderSheet();
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

  await pressControl('Dismiss');

  expect(onClose).not.toHaveBeenCalled();
});

it("closes on Android's back button", async () => {
  const onClose = await renderSheet();

  fireEvent(screen.getByText('Custom item'), 'requestClose');

  expect(onClose).toHaveBeenCalled();
});

describe('dismissed with typed text', () => {
  async function dismissEditedSheet() {
    const onClose = await renderSheet();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Birthday cake');
    await pressControl('Dismiss');
    return onClose;
  }

  it('stays open', async () => {
    const onClose = await dismissEditedSheet();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes on Discard', async () => {
    const onClose = await dismissEditedSheet();

    await pressControl('Discard');

    expect(onClose).toHaveBeenCalled();
  });

  it('shows the text again on Keep editing', async () => {
    await dismissEditedSheet();

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Birthday cake');
  });
});
