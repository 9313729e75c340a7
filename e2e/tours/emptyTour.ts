import { createVenue, openScenario, openTab, tapButtons, tapControl } from '../support/actions';

/** Every empty and permission-refused state. */
export async function runEmptyTour(page, inspectScreen) {
  await openScenario(page, 'health-store-error');
  await inspectScreen('empty-import-failed');
  await openScenario(page, 'no-workouts');
  await inspectScreen('empty-timeline');
  await createVenue(page, 'Town Lido', { lat: 52.5, lon: 13.4 });
  await tapControl(page, 'Auto check-in', 'switch');
  await inspectScreen('venue-location-dialog');
  await openScenario(page, 'access-denied');
  await inspectScreen('empty-access-denied');
  await openTab(page, 'Dashboard');
  await inspectScreen('empty-dashboard', { height: 1500 });
  for (const title of ['Streak', 'Workout progress', 'Totals', 'Zone history', 'Tag summary'])
    await tapButtons(page, `${title} options`, 'Hide');
  await inspectScreen('empty-dashboard-all-hidden');
  await openTab(page, 'Venues');
  await inspectScreen('empty-venues');
  await tapButtons(page, 'Add a venue', 'Save', 'My position');
  await inspectScreen('empty-venue-editor-errors', { height: 1100 });
  await tapControl(page, 'Close');
  await createVenue(page, 'Town Lido', { lat: 52.5, lon: 13.4 });
  await inspectScreen('empty-venue-location-denied');
  await tapControl(page, 'Back');
  await openTab(page, 'Library');
  await inspectScreen('empty-library');
  await tapControl(page, /^Recap/);
  await inspectScreen('empty-recap');
  await tapControl(page, 'Close');
  for (const title of ['Tags', 'Records', 'Photos', 'Streak']) {
    await tapControl(page, new RegExp(`^${title}`));
    await inspectScreen(`empty-${title.toLowerCase()}`);
    await tapControl(page, 'Back');
  }
}
