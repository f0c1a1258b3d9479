create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null default now(),
  -- The end of this account's history. A write locks the row, so positions are in commit order.
  head_position bigint not null default 0,
  head_mark text not null default ''
);

-- A deleted account leaves its token hashes with no owner, so its other devices can be told.
create table sessions (
  token_hash text primary key,
  user_id uuid references users on delete set null
);
create index on sessions (user_id);

create table sign_in_codes (
  email text primary key,
  salt text not null,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table rate_limits (
  subject text not null,
  rule text not null,
  used integer not null,
  expires_at timestamptz not null,
  primary key (subject, rule)
);

create table social_identities (
  issuer text not null,
  subject text not null,
  user_id uuid not null references users on delete cascade,
  primary key (issuer, subject)
);
create index on social_identities (user_id);

create table social_flows (
  state_hash text primary key,
  provider text not null,
  nonce text not null,
  provider_verifier text not null,
  app_challenge text not null,
  return_to text not null,
  expires_at timestamptz not null
);

create table social_tickets (
  ticket_hash text primary key,
  app_challenge text not null,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
