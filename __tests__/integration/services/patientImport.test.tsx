import { screen, waitFor } from '@testing-library/react-native';
import { generatePatientCsv } from '../../../dev/factories/patientCsv';
import {
  listServerPatients,
  openSettingsEntry,
} from '../accounts/accountSteps';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapControl, tapTab } from '../harness/gestures';
import { arrangePatient } from '../patients/patientSteps';

const backend = setUpBackend();

const HEADER = 'Nom;Prénom;Né(e) le;N° Sécu';
const NEW_ROW = 'Lefèvre;Hélène;02/11/1952;2 52 11 01 053 012 70';
const KNOWN_ROW = 'MARCHAND;Odette;1948-03-14;248036912304549';

/** Opens the preview in a practice that has one patient, Odette Marchand. */
async function previewFile(bytes) {
  const { nurse, app } = await arrangePatient(backend);
  app.device.setState({
    fileToPick: { fileName: 'list.csv', mimeType: 'text/csv', bytes },
  });
  await showScreens(app);
  await openSettingsEntry(/^Import patients/);
  await tapButton('Choose a file');
  return nurse;
}

const previewLines = (lines, encoding = 'utf8') =>
  previewFile(Buffer.from(lines.join('\r\n'), encoding));

test('a list saved by French Excel reaches the server with its accents', async () => {
  const nurse = await previewLines([HEADER, NEW_ROW, KNOWN_ROW], 'latin1');
  await screen.findByText(/are unreadable. Choose the other encoding/);

  await tapControl('radio', 'Windows-1252');
  await tapButton('Import 1 patient');

  await screen.findByText('1 patient imported');
  await waitFor(async () => {
    const names = JSON.stringify(await listServerPatients(backend, nurse));
    expect(names).toContain('Lefèvre');
  });
});

test('a garbled row cannot be imported', async () => {
  await previewLines(['NOM;PRENOM;DDN;NIR', NEW_ROW], 'latin1');

  await screen.findByText(/^Some accents are unreadable/);

  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('leaving the preview saves nothing', async () => {
  await previewLines([HEADER, NEW_ROW]);
  await screen.findByText('Hélène Lefèvre');

  await tapButton('Back');
  await tapButton('Back');
  await tapTab('Patients');

  await screen.findByRole('button', { name: /Marchand/ });
  expect(screen.queryByText(/Lefèvre/)).toBeNull();
});

test('an error names its line, its value and its cause', async () => {
  await previewLines([HEADER, NEW_ROW, 'Roux;Paul;25/07/1985;1,85E+14']);

  expect(await screen.findByText('Line 3')).toBeVisible();
  expect(screen.getByText('Social security number: “1,85E+14”')).toBeVisible();
  expect(
    screen.getByText(/^The spreadsheet shortened this number/),
  ).toBeVisible();
});

test('a duplicate names the patient that it repeats', async () => {
  await previewLines([HEADER, NEW_ROW, KNOWN_ROW]);

  await tapTab(/^Duplicates/);

  expect(
    await screen.findByText('Already among your patients: Odette Marchand.'),
  ).toBeVisible();
});

test('the nurse matches a column whose title is unknown', async () => {
  await previewLines(['Nom;Prénom;Né(e) le;Immat', NEW_ROW]);

  await tapButton('Match the columns');
  await tapButton(/^Immat/);
  await tapControl('radio', 'Social security number');
  await tapButton('Confirm');
  await tapButton('Import 1 patient');

  expect(await screen.findByRole('button', { name: /Lefèvre/ })).toBeVisible();
});

test('a list of 10,001 rows is refused', async () => {
  await previewFile(generatePatientCsv(10_001));

  expect(await screen.findByText(/more than 10,000 rows/)).toBeVisible();
});
