// Follows netinfo. Setting `network.type` sends no event, like a change while iOS suspends the app.
const listeners = new Set();
let configuration = {};

export const network = {
  /** 'wifi', 'cellular' or 'none'. With 'none' the fetch stand-in fails too. */
  type: 'wifi',
  switchTo(type) {
    this.type = type;
    listeners.forEach((listener) => listener(currentState()));
  },
};

const currentState = () => ({
  type: network.type,
  isConnected: network.type !== 'none',
  details: network.type === 'none' ? null : { isConnectionExpensive: network.type === 'cellular' },
});

export default {
  configure: (given) => (configuration = given),
  refresh: async () => network.switchTo(network.type),
  addEventListener(listener) {
    if (configuration.reachabilityShouldRun?.() !== false) {
      throw new Error('netinfo would now probe a third party’s host');
    }
    listeners.add(listener);
    listener(currentState());
    return () => listeners.delete(listener);
  },
};
