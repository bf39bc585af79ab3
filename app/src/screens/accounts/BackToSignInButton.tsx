import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useSignInStore } from '../../store/sign-in-store';

/** Renders nothing for a signed-in user, whose header has Back. */
export function BackToSignInButton() {
  const t = useStrings('accounts');
  const navigation = useNavigation();
  const isSignedIn = useSignInStore((state) => state.signIn !== null);
  if (isSignedIn) return null;
  return (
    <Button
      compact
      variant="text"
      label={t('signIn.back')}
      onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
    />
  );
}
