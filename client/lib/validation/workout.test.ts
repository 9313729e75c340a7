import { listFieldErrors } from '@dev/testing/fieldErrors';
import { GERMAN_LOCALE, UK_LOCALE, US_LOCALE } from '@dev/testing/locales';
import { setDeviceTimeZone } from '@dev/testing/timeZones';
import { NO_CORRECTIONS } from '../recordings/resolveWorkoutSummary';
import {
  convertDistanceText,
  createCorrectionFormSchema,
  createManualWorkoutFormSchema,
  toFigureFormValues,
} from './workout';

describe('the manual workout form', () => {
  const currentTime = Date.parse('2026-10-08T12:00:00+02:00');
  const createSchema = (locale) => createManualWorkoutFormSchema(locale, () => currentTime);
  const values = {
    activityType: 'running',
    date: '2026-10-08',
    time: '12:00',
    hours: '1',
    minutes: '',
    seconds: '5',
    distance: '',
    energyKcal: '',
    note: ' Windy ',
  };

  beforeEach(() => setDeviceTimeZone('Europe/Berlin'));

  it('reads a workout without the optional figures', () => {
    expect(createSchema(UK_LOCALE).parse(values)).toEqual({
      activityType: 'running',
      start: currentTime,
      durationSec: 3605,
      distanceM: null,
      energyKcal: null,
      note: 'Windy',
    });
  });

  it.each([
    ['running', '5,5', 5500, UK_LOCALE],
    ['running', '2', 3218.688, US_LOCALE],
    ['swimming', '1000', 914.4, US_LOCALE],
  ])('reads the %s distance %p as %d m', (activityType, distance, expectedDistanceM, locale) => {
    expect(createSchema(locale).parse({ ...values, activityType, distance }).distanceM).toBeCloseTo(
      expectedDistanceM,
    );
  });

  it.each([
    [{ time: '12:01' }, { date: 'The start can’t be in the future.' }],
    [{ date: '1969-01-01' }, { date: 'Choose a date after 1970.' }],
    [{ hours: '0', seconds: '' }, { minutes: 'Enter how long it lasted.' }],
    [{ seconds: '60' }, { seconds: 'Enter a number from 0 to 59.' }],
    [{ distance: '-1' }, { distance: 'Enter a number, such as 5.2.' }],
    [{ distance: 'far' }, { distance: 'Enter a number, such as 5.2.' }],
    [
      { activityType: 'swimming', distance: '1,500' },
      { distance: 'Enter it without a comma or point, such as 1500.' },
    ],
    [{ distance: '5001' }, { distance: 'That’s too far for one workout.' }],
  ])('refuses %j beside its field alone', (changes, expectedErrors) => {
    expect(listFieldErrors(createSchema(UK_LOCALE), { ...values, ...changes })).toEqual(
      expectedErrors,
    );
  });
});

describe('the correction form', () => {
  const recorded = { activityType: 'running', durationSec: 1500, distanceM: 5003.7 };

  function submitChanges(changes, { current = recorded, locale = UK_LOCALE } = {}) {
    return createCorrectionFormSchema({ recorded, current }, locale).parse({
      ...toFigureFormValues(current, locale),
      ...changes,
    });
  }

  it.each([UK_LOCALE, US_LOCALE, GERMAN_LOCALE])(
    'corrects nothing when submitted unchanged in $units',
    (locale) => {
      expect(submitChanges({}, { locale })).toEqual(NO_CORRECTIONS);
    },
  );

  it.each([
    [{ activityType: 'hiking' }, { correctedActivityType: 'hiking' }],
    [{ minutes: '20' }, { correctedDurationSec: 1200 }],
    [{ distance: '6' }, { correctedDistanceM: 6000 }],
    [{ distance: '' }, { correctedDistanceM: 0 }],
  ])('turns %j into %j alone', (changes, expectedCorrections) => {
    expect(submitChanges(changes)).toEqual({ ...NO_CORRECTIONS, ...expectedCorrections });
  });

  it('keeps an earlier corrected distance unrounded', () => {
    const current = { ...recorded, distanceM: 6000 };

    expect(submitChanges({}, { current, locale: US_LOCALE }).correctedDistanceM).toBe(6000);
  });

  it('drops a correction when the recorded distance is typed again', () => {
    expect(submitChanges({ distance: '5' }, { current: { ...recorded, distanceM: 6000 } })).toEqual(
      NO_CORRECTIONS,
    );
  });

  it('accepts the duration of a recording that lasted several days', () => {
    expect(submitChanges({ hours: '120', minutes: '' }).correctedDurationSec).toBe(120 * 3600);
  });

  it('keeps the length of a typed distance when its unit changes', () => {
    expect(
      convertDistanceText({ activityType: 'running', distance: '1,5' }, 'swimming', UK_LOCALE),
    ).toBe('1500');
  });
});
