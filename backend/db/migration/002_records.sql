create table records (
  user_id uuid not null references users on delete cascade,
  id text not null,
  type text not null,
  position bigint not null,
  format smallint not null,
  -- JSON kept as text: jsonb refuses NUL and lone surrogates, which a pasted note can hold.
  body text not null,
  primary key (user_id, id, type)
);
create unique index on records (user_id, position);

-- One random mark for each write. A restored database lacks the later marks, whatever it has
-- stored since, so it can tell that a device's cursor comes from a history that it never had.
create table history_marks (
  user_id uuid not null references users on delete cascade,
  mark text not null,
  position bigint not null,
  primary key (user_id, mark)
);

create table support_messages (
  user_id uuid not null references users on delete cascade,
  id text not null,
  subject text not null,
  body text not null,
  received_at timestamptz not null default now(),
  next_try_at timestamptz not null default now(),
  mailed_at timestamptz,
  primary key (user_id, id)
);
create index on support_messages (next_try_at) where mailed_at is null;
