import { DISK_FULL_MESSAGE, getUserMessage, UserFacingError } from './UserFacingError';

it.each([
  ['its own message for a UserFacingError', new UserFacingError('Too long.'), 'Too long.'],
  ['the default for a technical error', new Error('SQLITE_IOERR'), 'Default.'],
  ['the full disk message for ENOSPC', new Error('write failed: ENOSPC'), DISK_FULL_MESSAGE],
  [
    'the full disk message for a wrapped SQLITE_FULL',
    new Error('Failed query', { cause: new Error('database or disk is full') }),
    DISK_FULL_MESSAGE,
  ],
  [
    'the default when only a query parameter mentions space',
    new Error('params: no space left in the gym', { cause: new Error('SQLITE_IOERR') }),
    'Default.',
  ],
])('returns %s', (_, error, expectedMessage) => {
  expect(getUserMessage(error, 'Default.')).toBe(expectedMessage);
});
