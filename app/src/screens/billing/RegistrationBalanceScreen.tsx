import { useScreenParams } from '../../navigation/navigate';
import { ItemisedBalance } from './ItemisedBalance';

export default function RegistrationBalanceScreen() {
  const { registrationId } = useScreenParams<'RegistrationBalance'>();
  return <ItemisedBalance registrationId={registrationId} />;
}
