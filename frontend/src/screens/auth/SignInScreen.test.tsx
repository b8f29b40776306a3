import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fakes/FakeServer';
import { submitEmail } from '../../../test/signIn';

it('shows a mail failure on Sign-in', async () => {
  await submitEmail(() => createErrorResponse(503, 'mail_failed'));

  expect(screen.getByText(/^We could not send the e-mail/)).toBeOnTheScreen();
});
