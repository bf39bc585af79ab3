import { Button, Card, Column, EmptyState, Text } from '@bunkbell/app/src/components/common';
import { openScreenPath } from '@bunkbell/app/src/navigation/linking';
import { useDevRoute } from './dev-api';

export function Inbox({ onDone }: { onDone: () => void }) {
  const mails = useDevRoute<{ to: string; subject: string; body: string }[]>('/inbox');
  if (mails?.length === 0)
    return <EmptyState icon="mail" title="No mail yet" text="Mail that the server sends arrives here." />;

  function followLink(screenPath: string): void {
    onDone();
    openScreenPath(screenPath);
  }

  return (
    <Column>
      {mails?.map(({ to, subject, body }, index) => {
        const screenPath = /https?:\/\/[^/\s]+\/app(\/\S*)/.exec(body)?.[1];
        return (
          <Card key={index}>
            <Text variant="strong">{subject}</Text>
            <Text variant="smallStrong" color="softText">
              To {to}
            </Text>
            <Text variant="small" selectable>
              {body}
            </Text>
            {screenPath ? (
              <Button compact variant="secondary" label="Follow the link" onPress={() => followLink(screenPath)} />
            ) : null}
          </Card>
        );
      })}
    </Column>
  );
}
