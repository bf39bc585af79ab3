import { hasAnyRole } from '@bunkbell/core/accounts/roles';
import { useQuery } from '@tanstack/react-query';
import { useSignInStore } from '../store/sign-in-store';
import type { ComponentLoader } from './area';
import { APP_AREAS } from './areas';
import { createComponentQuery } from './lazy-components';

function AreaRuntime({ name, load }: { name: string; load: ComponentLoader }) {
  const { data: runtimeModule } = useQuery(createComponentQuery(name, load));
  return runtimeModule ? <runtimeModule.default /> : null;
}

export function AreaRuntimes() {
  const user = useSignInStore((state) => state.signIn?.profile.user);
  if (!user) return null;
  return APP_AREAS.map(({ runtime }, index) =>
    runtime && hasAnyRole(user.roles, runtime.roles) ? (
      <AreaRuntime key={`${user.id}:${index}`} name={`runtime:${index}`} load={runtime.load} />
    ) : null,
  );
}
