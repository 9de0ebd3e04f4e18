import { NativeModules } from 'react-native';

NativeModules.RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
  start: jest.fn(),
  stop: jest.fn(),
};
const { backgroundTask } = require('./backgroundTask');

const TEXTS = { title: 'Cloud sync', message: 'Finishing' };

it('requests the service type that the manifest declares', async () => {
  await backgroundTask.start(new Promise(() => {}), TEXTS);

  expect(NativeModules.RNBackgroundActions.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ foregroundServiceType: ['shortService'] }),
  );
});

it('keeps the task while completion is pending', async () => {
  await backgroundTask.start(new Promise(() => {}), TEXTS);

  expect(NativeModules.RNBackgroundActions.stop).not.toHaveBeenCalled();
});
