import { listFieldErrors } from '@dev/testing/fieldErrors';

import { createTrainingFormSchema } from './settings';
import { createTagFormSchema } from './tag';
import { venueFormSchema } from './venue';
import { noteFormSchema } from './workout';

describe('the training form', () => {
  const schema = createTrainingFormSchema(2026);
  const values = { birthYear: '', maxHrOverride: ' ', streakTarget: '14' };

  it('reads empty optional fields as null', () => {
    expect(schema.parse(values)).toEqual({
      birthYear: null,
      maxHrOverride: null,
      streakTarget: 14,
    });
  });

  it.each([
    ['birthYear', '3000', 'Enter a year from 1916 to 2021.'],
    ['maxHrOverride', '20', 'Enter a heart rate from 100 to 240.'],
    ['maxHrOverride', 'fast', 'Enter a heart rate from 100 to 240.'],
    ...['15', '0', '1.5', ''].map((text) => ['streakTarget', text, 'Enter a number from 1 to 14.']),
  ])('refuses %s %p', (field, text, expectedMessage) => {
    expect(listFieldErrors(schema, { ...values, [field]: text })).toEqual({
      [field]: expectedMessage,
    });
  });
});

describe('the tag form', () => {
  const schema = createTagFormSchema([{ name: 'Été' }, { name: 'Straße' }]);
  const color = '#C4600F';

  it.each(['Ete', 'x'.repeat(30), '🏃'.repeat(30)])('accepts and trims the name %p', (name) => {
    expect(schema.parse({ name: ` ${name} `, color }).name).toBe(name);
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
    ...[' été ', 'E\u0301TE\u0301', 'STRASSE'].map((name) => [
      name,
      'You already have a tag with this name.',
    ]),
  ])('refuses the name %p', (name, expectedMessage) => {
    expect(listFieldErrors(schema, { name, color })).toEqual({ name: expectedMessage });
  });
});

describe('the venue form', () => {
  const values = { name: 'Gym', lat: '-33,9', lon: '151.2', radiusM: '100' };

  it.each([50, 500])('accepts a radius of %d m and either decimal mark', (radiusM) => {
    expect(venueFormSchema.parse({ ...values, radiusM: String(radiusM) })).toEqual({
      name: 'Gym',
      lat: -33.9,
      lon: 151.2,
      radiusM,
    });
  });

  it.each([
    ['name', ''],
    ['name', 'x'.repeat(51)],
    ['lat', '90.1'],
    ['lat', ''],
    ['lon', '-181'],
    ['radiusM', '49'],
    ['radiusM', '501'],
  ])('refuses %s %p', (field, text) => {
    expect(Object.keys(listFieldErrors(venueFormSchema, { ...values, [field]: text }))).toEqual([
      field,
    ]);
  });
});

describe('the note form', () => {
  it.each([
    [2000, true],
    [2001, false],
  ])('accepts %d characters: %p', (length, isExpected) => {
    expect(noteFormSchema.safeParse({ note: 'x'.repeat(length) }).success).toBe(isExpected);
  });
});
