import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildAdDraft } from '../../../dev/factories/content';
import { buildPatient } from '../../../dev/factories/patients';
import { createAgent } from '../../../dev/node/createAgent';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { addVisit } from '../../../src/actions/visits/addVisit';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapControl } from '../harness/gestures';
import { openMoreEntry } from './supportSteps';

const AD_LABEL = 'Advertisement · Atelier Brumaille';

const backend = setUpBackend();
let ad;
let app;

beforeAll(async () => {
  const agent = await createAgent(backend);
  ad = (await agent.post('/agent/ads', buildAdDraft())).data;
});

beforeEach(async () => {
  app = await openApp(await signUpNurse(backend.url));
});

function recordAdRequests() {
  const adRequests = [];
  app.services.transport.interceptRequests((request, forwardRequest) => {
    if (request.url.startsWith('/ads')) {
      adRequests.push(request);
    }
    return forwardRequest();
  });
  return adRequests;
}

async function showBannerOnToday() {
  await showScreens(app);
  await screen.findByText(AD_LABEL);
}

test("loads the image of Today's banner from Chevet's server", async () => {
  await showBannerOnToday();

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `${backend.url}/ads/${ad.id}/image`,
  });
});

test("opens the advertiser's address unchanged from Discover", async () => {
  await openMoreEntry(app, 'Discover');

  await tapControl('link', new RegExp(AD_LABEL));

  expect(app.device.getState().openedUrls).toEqual([
    'https://brumaille.example/mallette',
  ]);
});

test('requests and shows no ad on Visit or Bill review', async () => {
  const patient = buildPatient({ lastName: 'Fabre' });
  await app.runtime.runAction(createPatient, patient);
  await app.runtime.runAction(addVisit, {
    patientId: patient.id,
    plannedAt: '2027-01-08T09:00',
    actCodes: ['sc_injection'],
  });
  await showBannerOnToday();
  const adRequests = recordAdRequests();

  fireEvent.press(await screen.findByText('Odette Fabre'));
  await screen.findByText('Validate care');
  expect(screen.queryByText(AD_LABEL)).toBeNull();
  // A network change makes a visible banner request its ads again.
  app.device.setState({ isOnline: false });
  await tapButton('All done');
  await screen.findByRole('checkbox', { checked: true });
  app.device.setState({ isOnline: true });
  await tapButton('Validate care');
  await screen.findByText('Bill review');

  expect(screen.queryByText(AD_LABEL)).toBeNull();
  expect(adRequests).toEqual([]);
});

test('removes the banner when the request fails', async () => {
  await showBannerOnToday();

  app.device.setState({ isOnline: false });

  await waitFor(() => expect(screen.queryByText(AD_LABEL)).toBeNull());
});

test('removes the banner when its image fails', async () => {
  await showBannerOnToday();

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.queryByText(AD_LABEL)).toBeNull();
});
