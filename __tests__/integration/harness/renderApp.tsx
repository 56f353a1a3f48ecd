import { render } from '@testing-library/react-native';
import { App } from '../../../App';
import { fakeViews } from '../../../dev/fakes/fakeViews';
import type { NodePhone } from '../../../dev/node/createNodePhone';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Launches the app on phone. `screen.unmount()` kills it. */
export function renderApp(phone: NodePhone) {
  render(
    <App
      services={phone.services}
      nativeViews={fakeViews}
      initialMetrics={PHONE_METRICS}
    />,
  );
}
