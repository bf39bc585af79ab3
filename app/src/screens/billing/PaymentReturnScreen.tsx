import { Linking } from 'react-native';
import { EmptyState, Screen } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';

/** Where a checkout that the phone app opened ends. Providers accept only web addresses, and that browser has no sign-in. */
export default function PaymentReturnScreen() {
  const t = useStrings('billing');
  const { paymentId } = useScreenParams<'PaymentReturn'>();
  const openApp = () => Linking.openURL(`bunkbell://app/payments/${encodeURIComponent(paymentId)}`);
  return (
    <Screen title={t('return.title')}>
      <EmptyState
        icon="phone-portrait"
        title={t('return.heading')}
        text={t('return.text')}
        action={{ label: t('return.action'), onPress: openApp }}
      />
    </Screen>
  );
}
