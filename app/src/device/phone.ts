import { Linking } from 'react-native';

export async function callPhoneNumber(phoneNumber: string): Promise<void> {
  await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}
