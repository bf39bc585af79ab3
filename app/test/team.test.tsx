import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform } from 'react-native';
import { callApi } from '../src/api/client';
import { useCampStore } from '../src/store/camp-store';
import { createToken, fillField, launchApp, pressButton, waitUntilRemoved } from './support/phone-app';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

const waitForEmptyOutbox = () => waitFor(() => expect(useCampStore.getState().outbox).toEqual([]));

test('a mark in a roll call started from Today leaves the outbox for the server', async () => {
  await launchApp('staff');
  await pressButton(/^Otters, /);
  await screen.findByText(/of 10 marked/);
  if (screen.queryByText('Start a new roll call')) await pressButton('Start a new roll call');
  await screen.findByText('0 of 10 marked');

  fireEvent.press(screen.getByRole('radio', { name: 'Aiko Tanaka: Present' }));

  expect(await screen.findByText('1 of 10 marked')).toBeVisible();
  await waitForEmptyOutbox();
});

test('Medical shows a change that a parent has made', async () => {
  await launchApp('medic', '/medical?tab=changes');

  expect(await screen.findAllByText(/Kiwi/)).not.toHaveLength(0);
});

test('Allocations lists the rooms and their children', async () => {
  await launchApp('coordinator', '/allocations');

  expect(await screen.findByText('Birch 1')).toBeVisible();
  expect(screen.getByText('Jack Wu')).toBeVisible();
});

test('the band writer offers a printed band on a phone without NFC', async () => {
  await launchApp('staff', '/bands');

  await pressButton(/Kit Lawson/);

  expect(await screen.findByRole('button', { name: /^Print/ })).toBeVisible();
});

test('a picked file is uploaded with its name', async () => {
  const file = new File(Paths.cache, 'picked.pdf');
  file.create();
  file.write('%PDF-1.4\n%%EOF');
  const asset = { uri: file.uri, name: 'Café menu.pdf', mimeType: 'application/pdf', size: file.size };
  getDocumentAsync.mockResolvedValueOnce({ assets: [asset] });
  await launchApp('coordinator', '/compose');

  await pressButton(/Attach a file/);

  expect(await screen.findByText(/^\d+ (bytes|k?B|KB)$/)).toBeVisible();
  expect(screen.getByText('Café menu.pdf')).toBeVisible();
});

testOnAndroid('the Back button asks before it discards a changed form', async () => {
  await launchApp('admin', '/sessions/new');
  await fillField('Name', 'Autumn Camp');

  DeviceEventEmitter.emit('hardwareBackPress');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Autumn Camp')).toBeVisible();
});

testOnIos('a sheet closes to uncover the share sheet', async () => {
  await launchApp('medic', '/medical/records');
  await pressButton(/^Print/);

  await pressButton(/Allergy and diet sheet/);

  await waitUntilRemoved('Allergy and diet sheet');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

describe('an emergency', () => {
  let token;
  beforeAll(async () => {
    token = await createToken('coordinator');
  });
  afterEach(async () => {
    const { items } = await callApi(emergencyRoutes.listEmergencies, {}, { token });
    await callApi(emergencyRoutes.endEmergency, { id: items[0].id, overrideReason: 'Counted on paper' }, { token });
  });

  test('starts after two confirmations, and its board counts a child who is marked safe', async () => {
    await launchApp('coordinator', '/emergency/start');
    await fillField('Muster point', 'Top field');

    await pressButton('Start evacuation');
    await pressButton('Continue');
    await pressButton('Alert all staff');
    await pressButton('Mark safe: Aiko Tanaka');

    expect(await screen.findByLabelText('1 safe, 39 unaccounted of 40')).toBeVisible();
    await waitForEmptyOutbox();
  });

  test('sounds on a staff phone until it is acknowledged', async () => {
    await launchApp('staff', '/emergency');
    await screen.findByText('No emergency right now');
    const sessionId = useCampStore.getState().rosters[0].session.id;

    await callApi(emergencyRoutes.startEmergency, { sessionId, type: 'evacuation', musterPoint: 'Jetty' }, { token });

    await waitFor(() => expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalled());
    await pressButton('I’m responding');
    await waitFor(() => expect(createAudioPlayer.mock.results[0].value.pause).toHaveBeenCalled());
  });
});
