import { useScreenParams } from '../../navigation/navigate';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import { RedeemLink } from './RedeemLink';

export default function ResetPasswordScreen() {
  const { token } = useScreenParams<'ResetPassword'>();
  return token ? <RedeemLink key={token} purpose="reset" token={token} /> : <ForgotPasswordScreen />;
}
