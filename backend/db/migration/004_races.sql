create extension if not exists pg_trgm with schema public;
create extension if not exists unaccent with schema public;

-- Text as search compares it: no accents or capitals, and one space for each gap or hyphen.
create function search_form(text) returns text language sql immutable strict parallel safe
  return btrim(regexp_replace(lower(public.unaccent('public.unaccent', $1)), '[\s-]+', ' ', 'g'));

create table race_events (
  id text primary key default gen_random_uuid()
    constraint "id must be 1 to 100 letters, digits, - or _" check (id ~ '^[A-Za-z0-9_-]{1,100}$'),
  name text not null
    constraint "name must be 1 to 120 characters" check (btrim(name) <> '' and length(name) <= 120),
  city text not null
    constraint "city must be 1 to 120 characters" check (btrim(city) <> '' and length(city) <= 120),
  date date not null
    constraint "date must be in the years 2000 to 2100" check (date between '2000-01-01' and '2100-12-31'),
  categories text[] not null
    constraint "categories must list some of open, pro, doubles and relay"
    check (array_ndims(categories) is not distinct from 1 and categories <@ '{open,pro,doubles,relay}'),
  sample boolean not null default false,
  search_text text collate "C" not null generated always as (search_form(name || ' ' || city)) stored
);
create index on race_events (date);

create table athletes (
  id text primary key default gen_random_uuid()
    constraint "id must be 1 to 100 letters, digits, - or _" check (id ~ '^[A-Za-z0-9_-]{1,100}$'),
  name text not null
    constraint "name must be 1 to 120 characters" check (btrim(name) <> '' and length(name) <= 120),
  country text not null
    constraint "country must be 1 to 60 characters" check (btrim(country) <> '' and length(country) <= 60),
  pb_sec integer
    constraint "pb_sec must be seconds, from 1800 to 36000, or null" check (pb_sec between 1800 and 36000),
  sample boolean not null default false,
  search_name text collate "C" not null generated always as (search_form(name)) stored
);
create index athletes_by_name on athletes (search_name, id);
-- Split at spaces alone, where the full-text parser would also split O'Neil and drop signs.
create index athletes_by_word on athletes
  using gin (array_to_tsvector(array_remove(string_to_array(search_name, ' '), '')))
  with (fastupdate = off);
create index athletes_by_trigram on athletes
  using gin (search_name gin_trgm_ops) with (fastupdate = off);

create table startlist_entries (
  event_id text not null
    constraint "event_id must be the id of a row in race_events"
    references race_events on update cascade on delete cascade,
  athlete_id text not null
    constraint "athlete_id must be the id of a row in athletes"
    references athletes on update cascade on delete cascade,
  category text not null,
  wave text not null
    constraint "wave must be 1 to 40 characters" check (btrim(wave) <> '' and length(wave) <= 40),
  -- Numbers padded to six digits, so that 9:00 comes before 10:00 and Wave 2 before Wave 10.
  wave_order text collate "C" not null generated always as (
    regexp_replace(regexp_replace(lower(wave), '(\d+)', '00000\1', 'g'), '0*(\d{6,})', '\1', 'g')
  ) stored,
  -- Copies of the athlete's sort keys, kept by the triggers below, so that a page is read in order
  -- from an index. Without them, each page would join and sort the whole startlist.
  name_order text collate "C",
  pb_order integer,
  constraint "an athlete can enter each category of an event once"
    primary key (event_id, athlete_id, category)
);
create index on startlist_entries (athlete_id);
create index on startlist_entries (event_id, pb_order, name_order);
create index on startlist_entries (event_id, name_order);
create index on startlist_entries (event_id, wave_order, name_order);

create function copy_athlete_order() returns trigger language plpgsql as $$
begin
  select search_name, pb_sec into new.name_order, new.pb_order
  from athletes where id = new.athlete_id for share;
  return new;
end
$$;

create trigger copy_order before insert or update on startlist_entries
  for each row execute function copy_athlete_order();

create function refresh_athlete_order() returns trigger language plpgsql as $$
begin
  update startlist_entries set name_order = new.search_name, pb_order = new.pb_sec
  where athlete_id = new.id;
  return null;
end
$$;

create trigger refresh_order after update on athletes for each row
  when ((old.search_name, old.pb_sec) is distinct from (new.search_name, new.pb_sec))
  execute function refresh_athlete_order();

create table race_results (
  event_id text not null
    constraint "event_id must be the id of a row in race_events"
    references race_events on update cascade on delete cascade,
  athlete_id text not null
    constraint "athlete_id must be the id of a row in athletes"
    references athletes on update cascade on delete cascade,
  category text not null,
  total_sec integer not null
    constraint "total_sec must be seconds, from 1800 to 36000" check (total_sec between 1800 and 36000),
  rank integer not null constraint "rank must be 1 or more" check (rank >= 1),
  splits integer[] not null default '{}'
    constraint "splits must be empty, or 16 positive times in seconds" check (
      splits = '{}'
      or (array_dims(splits) = '[1:16]' and coalesce(0 < all (splits), false))
    ),
  constraint "an athlete can have one result in each category of an event"
    primary key (event_id, athlete_id, category)
);
create index on race_results (athlete_id);
create index on race_results (event_id, rank);

create function check_event_category() returns trigger language plpgsql as $$
declare
  held text[] := (select categories from race_events where id = new.event_id);
begin
  if new.category <> all (held) then
    raise check_violation using message = format(
      'Event %s has no category "%s". It has: %s.',
      new.event_id, new.category, array_to_string(held, ', ')
    );
  end if;
  return new;
end
$$;

create trigger check_category before insert or update on startlist_entries
  for each row execute function check_event_category();
create trigger check_category before insert or update on race_results
  for each row execute function check_event_category();
