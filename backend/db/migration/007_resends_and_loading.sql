-- An address keeps its last few codes, so that asking again never spoils one that has arrived.
-- `used_by` is the hash of the attempt that used the code, which alone may repeat its request.
alter table sign_in_codes
  drop constraint sign_in_codes_pkey, add primary key (email, salt), add column used_by text;

-- Apple requires that its token is revoked when the account is deleted.
alter table social_identities add column provider text, add column refresh_token text;

create table token_revocations (
  refresh_token text not null,
  provider text not null,
  next_try_at timestamptz not null default now(),
  expires_at timestamptz not null default now() + interval '30 days'
);

-- Splits leave out the roxzone, and each may be rounded up by a second.
create function check_result_splits() returns trigger language plpgsql as $$
declare
  splits_sec bigint := (select sum(sec) from unnest(new.splits) sec);
begin
  if cardinality(new.splits) = 16 and splits_sec not between new.total_sec / 2 and new.total_sec + 16 then
    raise check_violation using message = format(
      'Athlete %s at %s: the splits add up to %s s, which does not fit a total_sec of %s.',
      new.athlete_id, new.event_id, splits_sec, new.total_sec
    );
  end if;
  return new;
end
$$;

create trigger check_splits before insert or update of splits, total_sec on race_results
  for each row execute function check_result_splits();

create index on race_results (event_id, category, rank, athlete_id);

-- For files from spreadsheets. A date column would read 04/03/27 as some date, without a word.
create view event_import as select id, name, city, date::text, categories from race_events;

create function import_event() returns trigger language plpgsql as $$
begin
  if new.date !~ '^\s*\d{4}-\d\d-\d\d\s*$' then
    raise check_violation using message =
      format('Event %s: write the date "%s" as YYYY-MM-DD.', new.name, new.date);
  end if;
  insert into race_events (id, name, city, date, categories)
  values (coalesce(new.id, gen_random_uuid()::text), new.name, new.city, new.date::date, new.categories);
  return new;
end
$$;

create trigger import_event instead of insert on event_import
  for each row execute function import_event();
