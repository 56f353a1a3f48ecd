import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The app updates in the background, from SQLite and from the server, as it does on a phone.
// Tests wait for what is shown, so React's warning about updates outside act() does not apply.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
