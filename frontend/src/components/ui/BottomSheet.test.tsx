import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { advanceTime, pressControl } from '../../../test/renderApp';
import { BottomSheet } from './BottomSheet';
import { SheetContent } from './SheetContent';

async function renderSheet() {
  const onClose = jest.fn();
  render(
    <BottomSheet onClose={onClose}>
      <SheetContent title="Custom item" />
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
