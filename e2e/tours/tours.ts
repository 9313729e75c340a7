import { runDemoTour } from './demoTour';
import { runEdgeCaseTour } from './edgeCaseTour';
import { runEmptyTour } from './emptyTour';
import { runFileTour } from './fileTour';
import { runHighVolumeTour } from './highVolumeTour';

/** Each tour walks through the app, and calls `inspectScreen(name, options)` in every state. */
export const TOURS = {
  demo: runDemoTour,
  empty: runEmptyTour,
  'edge case': runEdgeCaseTour,
  file: runFileTour,
  'high volume': runHighVolumeTour,
};
