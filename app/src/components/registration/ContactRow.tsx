import type { Contact } from '@bunkbell/core/registration/schemas';
import type { ReactNode } from 'react';
import { Avatar, joinDetails, ListRow } from '../common';

export function ContactRow({ contact, controls }: { contact: Contact; controls?: ReactNode }) {
  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={joinDetails(contact.relationship, contact.phone)}
      controls={controls}
    />
  );
}
