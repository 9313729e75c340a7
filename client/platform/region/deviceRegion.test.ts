import { getCalendars, getLocales } from 'expo-localization';
import { getDeviceRegion } from './deviceRegion';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function mockLocalization({ uses24hourClock = null, ...localeFields }) {
  const locale = {
    languageCode: 'en',
    regionCode: 'US',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
    measurementSystem: null,
  };
  getLocales.mockReturnValue([{ ...locale, ...localeFields }]);
  getCalendars.mockReturnValue([{ calendar: 'gregory', uses24hourClock }]);
}

it('prefers the system settings to the conventions of the region', () => {
  mockLocalization({
    uses24hourClock: true,
    measurementSystem: 'metric',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  });

  expect(getDeviceRegion()).toMatchObject({
    uses24HourClock: true,
    defaultUnits: 'km',
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
});

it.each([
  ['en', 'US', true, false, 'mi'],
  ['en', 'GB', false, true, 'mi'],
  ['de', 'DE', false, true, 'km'],
  ['ja', 'JP', true, true, 'km'],
  ['fr', null, false, true, 'km'],
])(
  'derives unreported conventions from language %s and region %s',
  (languageCode, regionCode, isMonthBeforeDay, uses24HourClock, defaultUnits) => {
    mockLocalization({ languageCode, regionCode });

    expect(getDeviceRegion()).toMatchObject({ isMonthBeforeDay, uses24HourClock, defaultUnits });
  },
);
