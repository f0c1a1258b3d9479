-- Constraints are named as sentences, because the name is the reason that an editor is shown.

create table program_templates (
  id text primary key
    constraint "id must be 1 to 100 letters, digits, - or _" check (id ~ '^[A-Za-z0-9_-]{1,100}$'),
  title text not null
    constraint "title must be 1 to 120 characters" check (btrim(title) <> '' and length(title) <= 120),
  summary text not null default ''
    constraint "summary must be at most 400 characters" check (length(summary) <= 400),
  race_category text not null
    constraint "race_category must be open, pro, doubles or relay"
    check (race_category in ('open', 'pro', 'doubles', 'relay')),
  level text not null
    constraint "level must be beginner, intermediate or advanced"
    check (level in ('beginner', 'intermediate', 'advanced')),
  weeks integer not null
    constraint "weeks must be from 4 to 26" check (weeks between 4 and 26),
  sessions_per_week integer not null
    constraint "sessions_per_week must be from 1 to 7" check (sessions_per_week between 1 and 7),
  sessions jsonb not null,
  week_aims jsonb
    constraint "week_aims must be a JSON array of lines, or null" check (jsonb_typeof(week_aims) = 'array'),
  base_sessions jsonb
    constraint "base_sessions must be a JSON array of sessions, or null"
    check (jsonb_typeof(base_sessions) = 'array'),
  published boolean not null default true,
  -- Changes with any edit. Servers cache by it, and seeding uses it to leave edited rows alone.
  revision text not null generated always as (
    md5(
      title || '|' || summary || '|' || race_category || '|' || level || '|' || weeks::text || '|'
      || sessions_per_week::text || '|' || published::text || '|' || sessions::text || '|'
      || coalesce(week_aims::text, '') || '|' || coalesce(base_sessions::text, '')
    )
  ) stored
);

create function check_program_sessions() returns trigger language plpgsql as $$
declare
  session jsonb;
  place text;
  seen text[] := '{}';
begin
  if jsonb_typeof(new.sessions) is distinct from 'array' or new.sessions = '[]' then
    raise check_violation using message =
      format('Program %s: sessions must be a JSON array of at least one session.', new.id);
  end if;
  for session in select jsonb_array_elements(new.sessions) loop
    place := format('Program %s, week %s, day %s', new.id, session -> 'week', session -> 'day');
    if not session @? format('$.week ? (@ >= 1 && @ <= %s)', coalesce(new.weeks, 26))::jsonpath then
      raise check_violation using message =
        format('%s: week must be a number from 1 to %s.', place, new.weeks);
    elsif not session @? '$.day ? (@ >= 1 && @ <= 7)' then
      raise check_violation using message = format('%s: day must be a number from 1 to 7.', place);
    elsif not session @? '$.workoutSpec.blocks[*].items[*].exerciseId' then
      raise check_violation using message =
        format('%s: workoutSpec needs a block with at least one exercise.', place);
    elsif place = any (seen) then
      raise check_violation using message = format('%s: this session is listed twice.', place);
    end if;
    seen := seen || place;
  end loop;
  return new;
end
$$;

create trigger check_sessions before insert or update on program_templates
  for each row execute function check_program_sessions();

-- What each release has seeded. An entry outlives its content, so a deleted program stays deleted.
create table seeds (
  name text primary key,
  source_hash text not null,
  revision text not null
);
