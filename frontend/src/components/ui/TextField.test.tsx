import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextField } from './TextField';

it('lets the value of a wrapping field take several lines', () => {
  render(<TextField label="Note" isWrapping />);

  expect(screen.getByLabelText('Note')).toHaveProp('multiline', true);
});

it('replaces a line break in a wrapping field with a space', () => {
  const onChangeText = jest.fn();
  render(<TextField label="Note" isWrapping onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Note'), 'No basil\r\nNo nuts');

  expect(onChangeText).toHaveBeenCalledWith('No basil No nuts');
});

it('passes the submitBehavior of a wrapping field to its input', () => {
  render(<TextField label="Name" isWrapping submitBehavior="submit" />);

  expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
});
