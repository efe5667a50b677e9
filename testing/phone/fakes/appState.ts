import { listen, phone } from '../phone';

export default {
  get currentState() {
    return phone.appState;
  },
  addEventListener: (event, listener) => listen(event === 'change' ? 'appState' : event, listener),
};
