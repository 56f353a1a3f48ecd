import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import { fakeViews } from '../../fakes/fakeViews';
import { createBrowserServices } from './createBrowserServices';
import { getSharedDevice } from './getSharedDevice';

const services = createBrowserServices(getSharedDevice());

createRoot(document.getElementById('root')!).render(
  <App services={services} nativeViews={fakeViews} initialMetrics={null} />,
);
