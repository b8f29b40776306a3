import { addEmailBreakPoints, keepDetailsUnbroken } from './lineBreaks';

it('joins the words of each short part with no-break spaces', () => {
  expect(keepDetailsUnbroken('3 guests · 42 min')).toBe('3\u00a0guests · 42\u00a0min');
});

it('lets a long part wrap', () => {
  expect(keepDetailsUnbroken('T1 · opened by Maximiliana')).toBe('T1 · opened by Maximiliana');
});

it('lets a text of one part wrap', () => {
  expect(keepDetailsUnbroken('Test Bistro')).toBe('Test Bistro');
});

it('inserts a zero-width space before the at sign and each dot of an address', () => {
  expect(addEmailBreakPoints('ana@bistro.example')).toBe('ana\u200b@bistro\u200b.example');
});
