import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Picker } from '@react-native-picker/picker';
import { File } from 'expo-file-system';
import { getLastNotificationResponse } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins';
import { fillField, launchApp, pressButton, waitUntilRemoved } from './support/phone-app';

async function pickDate(label, date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', ...nativeEvent });
    return pressButton(label);
  }
  await pressButton(label);
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
  await pressButton('Done');
  await waitUntilRemoved('Done');
}

test('signing in opens Home with the parent’s children and balance', async () => {
  await launchApp();

  await fillField('Email', DEMO_LOGINS.parent.email);
  await fillField('Password', DEMO_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText('Zara Okafor')).toBeVisible();
  expect(await screen.findByText('£200.00')).toBeVisible();
});

test('Register child takes the date of birth and the gender from the native pickers', async () => {
  await launchApp('parent', '/register');
  await fillField('First name', 'Kit');

  await pickDate('Date of birth', new Date(2016, 2, 1, 23, 30));
  expect(await screen.findByText('Mar 1, 2016')).toBeVisible();
  if (Platform.OS === 'ios') await pressButton('Gender');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'male');
  if (Platform.OS === 'ios') await pressButton('Done');
  await pressButton('Continue');

  expect(await screen.findByText('Step 2 of 6')).toBeVisible();
});

test('a registration draft survives a restart without reaching unencrypted storage', async () => {
  await launchApp('parent', '/register');
  await fillField('First name', 'Wilhelmina');

  await launchApp(undefined, '/register');

  expect(await screen.findByDisplayValue('Wilhelmina')).toBeVisible();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Wilhelmina');
});

test('paying from the Balance sheet opens the receipt', async () => {
  await launchApp('parent', '/balance');

  await pressButton('Pay for Theo');
  await pressButton('Pay £200.00');

  expect(await screen.findByText('Payment received')).toBeVisible();
});

test('a tapped notification opens Messages', async () => {
  const content = { data: { screenPath: '/messages' } };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });

  await launchApp('parent');

  expect(await screen.findByText('How to reach us during camp')).toBeVisible();
});

test('a message’s attachment reaches the share sheet intact', async () => {
  await launchApp('parent', '/messages');
  await pressButton(/Kit list for Explorers Week/);

  await pressButton('Kit list.pdf');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [fileUri] = shareAsync.mock.lastCall;
  expect(await new File(fileUri).text()).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
