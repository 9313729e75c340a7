import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createDeviceBackgroundImport } from './deviceBackgroundImport';
import { defineImportTask } from './importTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTestTask(runImport = async () => {}) {
  defineImportTask(runImport);
  const [taskName, executeTask] = defineTask.mock.lastCall;
  return { taskName, executeTask };
}

it('reports success after the import resolves', async () => {
  expect(await defineTestTask().executeTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure after the import rejects', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { executeTask } = defineTestTask(() => Promise.reject(new Error('Disk full')));

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});

it.each([
  ['registerTask', registerTaskAsync],
  ['unregisterTask', unregisterTaskAsync],
])('uses the name of the defined task in %s', async (methodName, libraryFunction) => {
  const { taskName } = defineTestTask();

  await createDeviceBackgroundImport()[methodName]();

  expect(libraryFunction.mock.lastCall[0]).toBe(taskName);
});
