import { expect } from '@playwright/test';
import {
  fillField,
  getControl,
  openTab,
  refreshTimeline,
  tapButtons,
  tapControl,
} from '../support/actions';
import { visitRecap } from './visitRecap';

async function visitOnboarding(page, inspectScreen) {
  await page.goto('/?scenario=demo&currentTime=2026-10-08T10:00:00Z');
  await getControl(page, 'Allow health access').waitFor({ timeout: 100_000 });
  await inspectScreen('onboarding-access');
  await tapControl(page, 'Allow health access');
  await fillField(page, 'Birth year', '3000');
  await tapControl(page, 'Continue');
  await inspectScreen('onboarding-zones-error');
  await fillField(page, 'Birth year', '1990');
  await tapControl(page, 'Continue');
  await inspectScreen('onboarding-streak');
  await tapControl(page, 'Open my diary');
  await page.getByText('Adding routes and heart rate').waitFor();
  await inspectScreen('timeline-importing', { isChanging: true });
  await refreshTimeline(page);
  await expect(page.getByRole('alert')).toBeHidden();
}

async function visitTimeline(page, inspectScreen) {
  await inspectScreen('timeline');
  await tapControl(page, 'Add');
  await inspectScreen('timeline-add-sheet');
  await tapButtons(page, 'Close', 'Activity: All activities');
  await inspectScreen('timeline-activity-sheet');
  await tapControl(page, 'Close');
  await tapControl(page, 'Intervals', 'checkbox');
  await tapControl(page, 'Long', 'checkbox');
  await inspectScreen('timeline-filtered');
  await tapButtons(page, 'Select', 'Select all');
  await inspectScreen('timeline-selection');
  await tapControl(page, 'Tag');
  await inspectScreen('timeline-bulk-tags');
  await tapButtons(page, 'Close', 'Stop selecting', 'Clear', 'Search');
  await fillField(page, 'Search workouts', 'cafe');
  await inspectScreen('timeline-search');
  await fillField(page, 'Search workouts', 'curling');
  await inspectScreen('timeline-no-match');
  await tapButtons(page, 'Clear filters', 'Calendar', 'Previous month');
  await inspectScreen('calendar');
  await tapControl(page, /^\w+ 20\d\d$/);
  await inspectScreen('calendar-month-sheet');
  await tapButtons(page, 'Close', 'Back');
}

async function visitWorkout(page, inspectScreen) {
  await page
    .getByRole('button', { name: /^Running.*Intervals.*attachment/ })
    .first()
    .click();
  await inspectScreen('workout');
  await inspectScreen('workout-whole', { height: 2100 });
  await tapControl(page, 'Open the map full screen');
  await inspectScreen('workout-map');
  await tapButtons(page, 'Close', 'Edit tags');
  await inspectScreen('workout-tags-sheet');
  await tapButtons(page, 'Close', /^Edit venue/);
  await inspectScreen('workout-venue-sheet');
  await tapButtons(page, 'Close', /^Edit note/);
  await fillField(page, 'Your note', '5 × 1 km off 90 s. Legs came round after the second rep.');
  await inspectScreen('note-editor');
  await tapControl(page, 'Close');
  await inspectScreen('note-discard-dialog');
  await tapButtons(page, 'Discard', 'More actions');
  await inspectScreen('workout-menu');
  await tapControl(page, /^Correct figures/);
  await inspectScreen('workout-correction');
  await tapButtons(page, 'Close', 'More actions', 'Delete workout');
  await inspectScreen('workout-delete-dialog');
  await tapButtons(page, 'Cancel', 'Back');
}

async function visitDashboard(page, inspectScreen) {
  await openTab(page, 'Dashboard');
  await inspectScreen('dashboard');
  await inspectScreen('dashboard-whole', { height: 2100 });
  await tapControl(page, 'Metric: Distance');
  await inspectScreen('dashboard-metric-sheet');
  await tapControl(page, 'Pace', 'radio');
  await tapControl(page, 'Workout progress options');
  await inspectScreen('dashboard-card-menu');
  await tapControl(page, 'Filter');
  await tapControl(page, 'Intervals', 'checkbox');
  await tapControl(page, 'Long', 'checkbox');
  await inspectScreen('dashboard-filter-sheet');
  await tapControl(page, 'Done');
  await inspectScreen('dashboard-pace', { height: 1000 });
  await tapControl(page, 'Add a card');
  await inspectScreen('dashboard-add-sheet');
  await tapButtons(page, 'Close', /^Current streak/);
  await inspectScreen('streak');
  await page
    .getByRole('button', { name: /: met$/ })
    .nth(1)
    .click();
  await inspectScreen('streak-week');
  await tapButtons(page, 'Back', 'Back');
}

async function visitVenues(page, inspectScreen) {
  await openTab(page, 'Venues');
  await inspectScreen('venues');
  await tapControl(page, /^Northside Gym/);
  await inspectScreen('venue', { height: 1250 });
  await tapControl(page, /^Mondays/);
  await inspectScreen('venue-pause-sheet');
  await tapControl(page, 'Close');
  await page
    .getByRole('button', { name: /Automatic · Gym/ })
    .first()
    .click();
  await inspectScreen('venue-check-in-menu');
  await tapButtons(page, 'Close', 'Edit venue');
  await inspectScreen('venue-editor');
  await tapButtons(page, 'Close', 'Back');
}

async function visitLibrary(page, inspectScreen) {
  await openTab(page, 'Library');
  await inspectScreen('library');
  await visitRecap(page, inspectScreen, 'recap');
  await tapControl(page, /^Tags/);
  await inspectScreen('tags');
  await tapControl(page, 'Edit Intervals');
  await inspectScreen('tags-edit-sheet');
  await tapButtons(page, 'Close', 'Back', /^Records/);
  await inspectScreen('records');
  await tapButtons(page, 'Back', /^Photos and videos/);
  await inspectScreen('media-archive');
  await page
    .getByRole('button', { name: /^Photo of/ })
    .nth(1)
    .click();
  await inspectScreen('media-viewer');
  await tapButtons(page, 'Close', 'Back', 'Settings');
  await inspectScreen('settings', { height: 1050 });
  await tapControl(page, /^Streak target/);
  await fillField(page, 'Workouts a week', '15');
  await fillField(page, 'Maximum heart rate', '20');
  await tapControl(page, 'Save');
  await inspectScreen('settings-training-errors');
  await tapButtons(page, 'Close', 'Discard', /^Privacy/);
  await inspectScreen('privacy', { height: 1150 });
  await tapButtons(page, 'Back', /^Re-import/);
  await inspectScreen('settings-reimport-sheet');
  await tapButtons(page, 'Close', 'Delete all app data');
  await inspectScreen('settings-delete-dialog');
}

/** Every screen with three years of data. */
export async function runDemoTour(page, inspectScreen) {
  for (const visitArea of [
    visitOnboarding,
    visitTimeline,
    visitWorkout,
    visitDashboard,
    visitVenues,
    visitLibrary,
  ]) {
    await visitArea(page, inspectScreen);
  }
}
