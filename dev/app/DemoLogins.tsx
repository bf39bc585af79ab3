import { Avatar, CardList, ListRow } from '@bunkbell/app/src/components/common';
import { completeSignIn } from '@bunkbell/app/src/services/sign-in';
import { clearSignIn } from '@bunkbell/app/src/store/sign-in-store';
import { DEMO_LOGINS } from '../demo/logins';
import { callDevRoute } from './dev-api';

export function DemoLogins({ onDone }: { onDone: () => void }) {
  async function signInAs(email: string): Promise<void> {
    clearSignIn();
    const { token } = await callDevRoute<{ token: string }>('/sign-in', { email });
    await completeSignIn(token);
    onDone();
  }
  return (
    <CardList>
      {Object.values(DEMO_LOGINS).map(({ name, email, roles }) => (
        <ListRow
          key={email}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={roles.join(', ')}
          onPress={() => signInAs(email)}
        />
      ))}
    </CardList>
  );
}
