import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { defineImportTask } from './platform/background/importTask';
import { createDeviceAdapters, createNativeViews } from './platform/deviceAdapters';
import { defineGeofenceTask } from './platform/location/geofenceTask';
import { moveAccessibilityFocus } from './platform/moveAccessibilityFocus';
import { logGeofenceTransition } from './services/checkIns/geofences';
import { DiaryManager } from './services/diary/DiaryManager';
import { importInBackground } from './services/healthImport/importInBackground';

const diaryManager = new DiaryManager(createDeviceAdapters());
const dependencies = {
  diaryManager,
  nativeViews: createNativeViews(),
  moveAccessibilityFocus,
};

// The system can start a task without rendering the app, so tasks are defined at module scope.
defineImportTask(() => importInBackground(diaryManager));
defineGeofenceTask(async (transition) =>
  logGeofenceTransition(await diaryManager.getDiary(), transition),
);

void preventAutoHideAsync();
registerRootComponent(() => <App {...dependencies} />);
