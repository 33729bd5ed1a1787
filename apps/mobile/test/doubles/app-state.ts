import { AppState } from 'react-native';

const listeners = new Set();

export const phone = {
  listeners,
  become(state) {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  },
  lock() {
    if (process.env.EXPO_OS === 'ios') phone.become('inactive');
    phone.become('background');
  },
  unlock: () => phone.become('active'),
  reset() {
    AppState.currentState = 'active';
    AppState.addEventListener = (type, listener) => {
      if (type === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
};
