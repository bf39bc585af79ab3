export default /* sql */ `
create type audience_kind as enum ('all', 'session', 'group', 'family');
create type message_status as enum ('scheduled', 'sent', 'cancelled', 'withdrawn');

alter table users add column receives_message_mail boolean not null default true;

-- A thread has the id of its first message.
create table threads (
  id uuid primary key,
  org_id uuid not null references organisations,
  subject text not null,
  audience_kind audience_kind not null,
  -- Set for a group audience too.
  session_id uuid references sessions on delete cascade,
  group_id uuid references groups on delete cascade,
  parent_id uuid references users,
  includes_waitlist boolean not null default false
);
create index on threads (session_id);

create table messages (
  id uuid primary key,
  org_id uuid not null references organisations,
  thread_id uuid not null references threads on delete cascade,
  author_id uuid not null references users,
  body text not null,
  search_text text not null,
  attachment_ids uuid[] not null default '{}',
  status message_status not null default 'scheduled',
  send_at timestamptz not null,
  sent_at timestamptz,
  reminded_at timestamptz
);
create index on messages (org_id, send_at);
create index on messages (thread_id);
create index on messages (send_at) where status = 'scheduled';

create table message_recipients (
  message_id uuid not null references messages on delete cascade,
  user_id uuid not null references users on delete cascade,
  read_at timestamptz,
  -- True until the recipient's mail and push have been queued.
  needs_notification boolean not null default false,
  primary key (message_id, user_id) include (read_at)
);
create index on message_recipients (user_id);
create index on message_recipients (message_id) where needs_notification;

create table attachments (
  id uuid primary key,
  org_id uuid not null references organisations,
  file_name text not null,
  content_type text not null,
  original bytea not null,
  -- JPEG renditions, for photos only.
  thumbnail bytea,
  large bytea,
  byte_count integer not null generated always as (length(original)) stored,
  is_photo boolean not null generated always as (thumbnail is not null) stored,
  -- Cleared once a message uses the attachment.
  expires_at timestamptz
);
create index on attachments (expires_at) where expires_at is not null;

create index on mails (user_id, reference) where reference is not null;
create index on mails (reference) where error is not null;

-- The current audience of a session or, with target_group_id, of one of its groups.
create function list_audience_guardians(target_session_id uuid, target_group_id uuid, includes_waitlist boolean)
returns table (user_id uuid, child_id uuid) language sql stable as $$
  select guardians.user_id, guardians.child_id
  from registrations join guardians using (child_id) join users on users.id = guardians.user_id
  where registrations.session_id = target_session_id
    and users.account_status in ('active', 'invited')
    and (target_group_id is null or registrations.group_id = target_group_id)
    and (holds_place(registrations.status) or (includes_waitlist and registrations.status = 'waitlisted'))
$$;

-- Each message's recipients, and the guardians who have joined its session or group since it was sent.
-- The latter are derived, so that a child who is put in a group by mistake leaves no access behind.
create view message_readers as
select message_id, user_id, read_at from message_recipients
union all
select distinct messages.id, guardian.user_id, null::timestamptz
from messages
join threads on threads.id = messages.thread_id
cross join list_audience_guardians(threads.session_id, threads.group_id, threads.includes_waitlist) as guardian
where messages.status = 'sent'
  and not exists (select from message_recipients where message_id = messages.id and user_id = guardian.user_id);
`;
