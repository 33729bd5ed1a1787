// The native half of react-native-background-actions.
import { setImmediate } from 'node:timers';
import { AppRegistry, AppState } from 'react-native';

const isIos = process.env.EXPO_OS === 'ios';
const headlessTasks = new Map();
let starting = null;

export const background = {
  /** The options of the running service or task. */
  running: null,
  /** What would have killed the app. */
  crashes: [],
  reset() {
    starting = null;
    Object.assign(background, { running: null, crashes: [] });
    AppRegistry.registerHeadlessTask = (name, task) =>
      headlessTasks.set(name, task);
  },
};

export const RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
  async start(options) {
    if (!isIos && AppState.currentState !== 'active') {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    background.running = options;
    if (isIos) return;
    starting = options;
    setImmediate(() => {
      if (starting !== options) return;
      starting = null;
      headlessTasks.get(options.taskName)()();
    });
  },
  async stop() {
    if (starting)
      background.crashes.push('ForegroundServiceDidNotStartInTimeException');
    background.running = null;
  },
};
