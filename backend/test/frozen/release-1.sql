SET standard_conforming_strings = on;
SELECT pg_catalog.set_config('search_path', '', false);
SET check_function_bodies = false;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
CREATE FUNCTION public.check_event_category() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
CREATE FUNCTION public.check_program_sessions() RETURNS trigger
    LANGUAGE plpgsql
    AS $_$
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
$_$;
CREATE FUNCTION public.copy_athlete_order() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  select search_name, pb_sec into new.name_order, new.pb_order
  from athletes where id = new.athlete_id for share;
  return new;
end
$$;
CREATE FUNCTION public.refresh_athlete_order() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  update startlist_entries set name_order = new.search_name, pb_order = new.pb_sec
  where athlete_id = new.id;
  return null;
end
$$;
CREATE FUNCTION public.search_form(text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN btrim(regexp_replace(lower(public.unaccent('public.unaccent'::regdictionary, $1)), '[\s-]+'::text, ' '::text, 'g'::text));
CREATE TABLE public.athletes (
    id text DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    country text NOT NULL,
    pb_sec integer,
    sample boolean DEFAULT false NOT NULL,
    search_name text GENERATED ALWAYS AS (public.search_form(name)) STORED NOT NULL COLLATE pg_catalog."C",
    CONSTRAINT "country must be 1 to 60 characters" CHECK (((btrim(country) <> ''::text) AND (length(country) <= 60))),
    CONSTRAINT "id must be 1 to 100 letters, digits, - or _" CHECK ((id ~ '^[A-Za-z0-9_-]{1,100}$'::text)),
    CONSTRAINT "name must be 1 to 120 characters" CHECK (((btrim(name) <> ''::text) AND (length(name) <= 120))),
    CONSTRAINT "pb_sec must be seconds, from 1800 to 36000, or null" CHECK (((pb_sec >= 1800) AND (pb_sec <= 36000)))
);
CREATE TABLE public.history_marks (
    user_id uuid NOT NULL,
    mark text NOT NULL,
    "position" bigint NOT NULL
);
CREATE TABLE public.migrations (
    name text NOT NULL
);
CREATE TABLE public.program_templates (
    id text NOT NULL,
    title text NOT NULL,
    summary text DEFAULT ''::text NOT NULL,
    race_category text NOT NULL,
    level text NOT NULL,
    weeks integer NOT NULL,
    sessions_per_week integer NOT NULL,
    sessions jsonb NOT NULL,
    week_aims jsonb,
    base_sessions jsonb,
    published boolean DEFAULT true NOT NULL,
    revision text GENERATED ALWAYS AS (md5(((((((((((((((((((title || '|'::text) || summary) || '|'::text) || race_category) || '|'::text) || level) || '|'::text) || (weeks)::text) || '|'::text) || (sessions_per_week)::text) || '|'::text) || (published)::text) || '|'::text) || (sessions)::text) || '|'::text) || COALESCE((week_aims)::text, ''::text)) || '|'::text) || COALESCE((base_sessions)::text, ''::text)))) STORED NOT NULL,
    CONSTRAINT "base_sessions must be a JSON array of sessions, or null" CHECK ((jsonb_typeof(base_sessions) = 'array'::text)),
    CONSTRAINT "id must be 1 to 100 letters, digits, - or _" CHECK ((id ~ '^[A-Za-z0-9_-]{1,100}$'::text)),
    CONSTRAINT "level must be beginner, intermediate or advanced" CHECK ((level = ANY (ARRAY['beginner'::text, 'intermediate'::text, 'advanced'::text]))),
    CONSTRAINT "race_category must be open, pro, doubles or relay" CHECK ((race_category = ANY (ARRAY['open'::text, 'pro'::text, 'doubles'::text, 'relay'::text]))),
    CONSTRAINT "sessions_per_week must be from 1 to 7" CHECK (((sessions_per_week >= 1) AND (sessions_per_week <= 7))),
    CONSTRAINT "summary must be at most 400 characters" CHECK ((length(summary) <= 400)),
    CONSTRAINT "title must be 1 to 120 characters" CHECK (((btrim(title) <> ''::text) AND (length(title) <= 120))),
    CONSTRAINT "week_aims must be a JSON array of lines, or null" CHECK ((jsonb_typeof(week_aims) = 'array'::text)),
    CONSTRAINT "weeks must be from 4 to 26" CHECK (((weeks >= 4) AND (weeks <= 26)))
);
CREATE TABLE public.race_events (
    id text DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    city text NOT NULL,
    date date NOT NULL,
    categories text[] NOT NULL,
    sample boolean DEFAULT false NOT NULL,
    search_text text GENERATED ALWAYS AS (public.search_form(((name || ' '::text) || city))) STORED NOT NULL COLLATE pg_catalog."C",
    CONSTRAINT "categories must list some of open, pro, doubles and relay" CHECK (((NOT (array_ndims(categories) IS DISTINCT FROM 1)) AND (categories <@ '{open,pro,doubles,relay}'::text[]))),
    CONSTRAINT "city must be 1 to 120 characters" CHECK (((btrim(city) <> ''::text) AND (length(city) <= 120))),
    CONSTRAINT "date must be in the years 2000 to 2100" CHECK (((date >= '2000-01-01'::date) AND (date <= '2100-12-31'::date))),
    CONSTRAINT "id must be 1 to 100 letters, digits, - or _" CHECK ((id ~ '^[A-Za-z0-9_-]{1,100}$'::text)),
    CONSTRAINT "name must be 1 to 120 characters" CHECK (((btrim(name) <> ''::text) AND (length(name) <= 120)))
);
CREATE TABLE public.race_results (
    event_id text NOT NULL,
    athlete_id text NOT NULL,
    category text NOT NULL,
    total_sec integer NOT NULL,
    rank integer NOT NULL,
    splits integer[] DEFAULT '{}'::integer[] NOT NULL,
    CONSTRAINT "rank must be 1 or more" CHECK ((rank >= 1)),
    CONSTRAINT "splits must be empty, or 16 positive times in seconds" CHECK (((splits = '{}'::integer[]) OR ((array_dims(splits) = '[1:16]'::text) AND COALESCE((0 < ALL (splits)), false)))),
    CONSTRAINT "total_sec must be seconds, from 1800 to 36000" CHECK (((total_sec >= 1800) AND (total_sec <= 36000)))
);
CREATE TABLE public.rate_limits (
    subject text NOT NULL,
    rule text NOT NULL,
    used integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    id text NOT NULL,
    type text NOT NULL,
    "position" bigint NOT NULL,
    format smallint NOT NULL,
    body text NOT NULL
);
CREATE TABLE public.seeds (
    name text NOT NULL,
    source_hash text NOT NULL,
    revision text NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    salt text NOT NULL,
    code_hash text NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.social_flows (
    state_hash text NOT NULL,
    provider text NOT NULL,
    nonce text NOT NULL,
    provider_verifier text NOT NULL,
    app_challenge text NOT NULL,
    return_to text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.social_identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.social_tickets (
    ticket_hash text NOT NULL,
    app_challenge text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.startlist_entries (
    event_id text NOT NULL,
    athlete_id text NOT NULL,
    category text NOT NULL,
    wave text NOT NULL,
    wave_order text GENERATED ALWAYS AS (regexp_replace(regexp_replace(lower(wave), '(\d+)'::text, '00000\1'::text, 'g'::text), '0*(\d{6,})'::text, '\1'::text, 'g'::text)) STORED NOT NULL COLLATE pg_catalog."C",
    name_order text COLLATE pg_catalog."C",
    pb_order integer,
    CONSTRAINT "wave must be 1 to 40 characters" CHECK (((btrim(wave) <> ''::text) AND (length(wave) <= 40)))
);
CREATE TABLE public.support_messages (
    user_id uuid NOT NULL,
    id text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    received_at timestamp with time zone DEFAULT now() NOT NULL,
    next_try_at timestamp with time zone DEFAULT now() NOT NULL,
    mailed_at timestamp with time zone
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    head_position bigint DEFAULT 0 NOT NULL,
    head_mark text DEFAULT ''::text NOT NULL
);
INSERT INTO public.athletes (id, name, country, pb_sec, sample) VALUES ('a-1002', 'Sam O''Sample', 'IRL', 5200, false);
INSERT INTO public.athletes (id, name, country, pb_sec, sample) VALUES ('a-1003', 'Noor Voorbeeld', 'NED', NULL, false);
INSERT INTO public.athletes (id, name, country, pb_sec, sample) VALUES ('a-1001', 'Inês Exemplo', 'POR', 5040, false);
INSERT INTO public.history_marks (user_id, mark, "position") VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', '48eM79hGdFL6', 7);
INSERT INTO public.history_marks (user_id, mark, "position") VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'rP9uRp4XQKX2', 8);
INSERT INTO public.migrations (name) VALUES ('001_accounts.sql');
INSERT INTO public.migrations (name) VALUES ('002_records.sql');
INSERT INTO public.migrations (name) VALUES ('003_programs.sql');
INSERT INTO public.migrations (name) VALUES ('004_races.sql');
INSERT INTO public.program_templates (id, title, summary, race_category, level, weeks, sessions_per_week, sessions, week_aims, base_sessions, published) VALUES ('club', 'Club plan', '', 'open', 'beginner', 4, 1, '[{"day": 1, "week": 1, "phase": "base", "workoutSpec": {"hard": true, "kind": "benchmark", "focus": "endurance", "title": "5 km time trial", "blocks": [{"note": "Pick a flat route that you can use again. Start at a pace you are sure of, and walk if you need to.", "items": [{"rpe": 9, "distanceM": 5000, "exerciseId": "run"}], "title": "5 km", "format": "for_time", "rounds": 1}], "family": "five-km-trial", "purpose": "Your 5 km time sets every run pace in the plan."}}]', NULL, NULL, true);
INSERT INTO public.race_events (id, name, city, date, categories, sample) VALUES ('leeds-2026', 'Leeds Indoor 2026', 'Leeds', '2026-11-14', '{open,pro}', false);
INSERT INTO public.race_events (id, name, city, date, categories, sample) VALUES ('leeds-2027', 'Leeds Indoor 2027', 'Leeds', '2027-11-13', '{open,pro,doubles}', false);
INSERT INTO public.race_results (event_id, athlete_id, category, total_sec, rank, splits) VALUES ('leeds-2026', 'a-1001', 'open', 5040, 1, '{300,290,310,180,320,330,320,320,325,300,320,120,325,260,330,310}');
INSERT INTO public.race_results (event_id, athlete_id, category, total_sec, rank, splits) VALUES ('leeds-2026', 'a-1002', 'open', 5400, 2, '{}');
INSERT INTO public.records (user_id, id, type, "position", format, body) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'profile', 'profile', 1, 1, '{"id":"profile","updatedAt":"2025-03-03T09:00:00.000Z","deleted":false,"userId":"ad128729-7abb-4f0a-a328-de7966e66797","displayName":"Ada","level":"beginner","sex":"women","equipment":["kettlebell"],"kits":[],"weekdayKits":[],"trips":[],"defaultDurationMin":45,"units":"metric","timeFactors":{},"sparedJoints":[],"excludedExerciseIds":[],"shareHealthDefault":false,"shareActivityDefault":false,"createdAt":"2025-03-03T09:00:00.000Z"}');
INSERT INTO public.records (user_id, id, type, "position", format, body) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'planEnrollment', 'planEnrollment', 2, 1, '{"id":"planEnrollment","updatedAt":"2025-03-03T09:00:00.000Z","deleted":false,"userId":"ad128729-7abb-4f0a-a328-de7966e66797","templateId":"open-beginner-12w-3d","startDate":"2025-03-03","raceDate":"2025-05-24","status":"active","title":"Race plan","division":{"raceCategory":"open","sex":"women"},"trainingDays":[],"weeks":[],"notices":[],"timeOff":[],"reviewedWeeks":[]}');
INSERT INTO public.records (user_id, id, type, "position", format, body) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'planSession', 'planSession', 3, 1, '{"id":"planSession","updatedAt":"2025-03-03T09:00:00.000Z","deleted":false,"enrollmentId":"plan","week":1,"day":1,"dayOffset":0,"scheduledDate":"2025-03-03","workoutId":"workout","status":"upcoming","phase":"base","kind":"functional","hard":false,"spec":{"family":"kettlebell-strength","title":"Kettlebell strength","purpose":"Stronger legs, back and grip, for the sleds, the carry and the lunges.","kind":"strength","focus":"strength","hard":false,"blocks":[{"title":"Squat and row","note":"End each set with two good reps still in you.","format":"straight","rounds":3,"restSec":90,"minRounds":2,"items":[{"exerciseId":"kb_goblet_squat","reps":10,"baseLoadShare":0.9},{"exerciseId":"kb_row","reps":20,"baseLoadShare":0.9}]},{"title":"Hinge and press","format":"straight","rounds":3,"restSec":90,"optional":true,"items":[{"exerciseId":"kb_romanian_deadlift","reps":10,"baseLoadShare":0.9},{"exerciseId":"kb_press","reps":12,"baseLoadShare":0.9}]},{"title":"Carry and lunge","format":"straight","rounds":3,"restSec":75,"minRounds":1,"items":[{"exerciseId":"farmers_carry","distanceM":40,"raceLoadShare":0.6},{"exerciseId":"sandbag_lunge","distanceM":10,"raceLoadShare":0.6}]},{"title":"Easy run","format":"straight","rounds":1,"optional":true,"items":[{"exerciseId":"run","durationSec":600,"paceZone":"easy"}]}]},"budgetMin":45}');
INSERT INTO public.records (user_id, id, type, "position", format, body) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'workout', 'workout', 4, 1, '{"title":"Three by a kilometre","focus":"endurance","level":"beginner","estDurationMin":20,"blocks":[{"order":0,"role":"main","format":"for_time","rounds":3,"items":[{"exerciseId":"run","distanceM":1000}]}],"id":"workout","updatedAt":"2025-03-03T09:00:00.000Z","deleted":false,"ownerId":"ad128729-7abb-4f0a-a328-de7966e66797","source":"custom"}');
INSERT INTO public.records (user_id, id, type, "position", format, body) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'workoutLog', 'workoutLog', 5, 1, '{"id":"workoutLog","updatedAt":"2025-03-03T09:00:00.000Z","deleted":false,"userId":"ad128729-7abb-4f0a-a328-de7966e66797","workoutId":"workout","title":"Workout","startedAt":"2025-03-03T09:00:00.000Z","endedAt":"2025-03-03T09:05:00.000Z","activeSec":300,"totalDistanceM":1000,"rpe":7,"notes":"Größe <b> 🏋️\nIt''s done","sharedHealth":false,"sharedActivity":false,"shareStatus":"none","scores":[],"splits":[{"blockOrder":0,"round":1,"itemIndex":0,"elapsedSec":300,"distanceM":1000}]}');
INSERT INTO public.records (user_id, id, type, "position", format, body) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'pacePlan', 'pacePlan', 6, 1, '{"id":"pacePlan","updatedAt":"2025-03-03T09:00:00.000Z","deleted":false,"userId":"ad128729-7abb-4f0a-a328-de7966e66797","targetSec":330,"segments":[{"kind":"run","label":"Run 1","targetSec":330,"transitionSec":0}]}');
INSERT INTO public.records (user_id, id, type, "position", format, body) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'supportMessage', 'supportMessage', 7, 1, '{"id":"supportMessage","updatedAt":"2025-03-03T09:00:00.000Z","deleted":false,"userId":"ad128729-7abb-4f0a-a328-de7966e66797","subject":"Sled weights","body":"Is the sled included?","sentAt":"2025-03-03T09:00:00.000Z"}');
INSERT INTO public.records (user_id, id, type, "position", format, body) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'gone', 'workout', 8, 1, '{"title":"Three by a kilometre","focus":"endurance","level":"beginner","estDurationMin":20,"blocks":[{"order":0,"role":"main","format":"for_time","rounds":3,"items":[{"exerciseId":"run","distanceM":1000}]}],"id":"gone","updatedAt":"2025-03-03T09:00:05.000Z","deleted":true,"ownerId":"ad128729-7abb-4f0a-a328-de7966e66797","source":"custom"}');
INSERT INTO public.seeds (name, source_hash, revision) VALUES ('program open-beginner-8w-3d', 'E6FD1NTO4ThIN--m3B4qI_QPgmU2L_C7HBZoOCeLbfA', 'c09135fca3a693874bb820083c601855');
INSERT INTO public.seeds (name, source_hash, revision) VALUES ('sample races', '', '');
INSERT INTO public.sessions (token_hash, user_id) VALUES ('Reno2yZNGzxLRm_8fskMPJQRXO5J96_YQsTI8mNEw3E', 'ad128729-7abb-4f0a-a328-de7966e66797');
INSERT INTO public.sessions (token_hash, user_id) VALUES ('jNa9-MjrZyxXhf9MIK1lva4faEet19GX_F2eszLp5CE', NULL);
INSERT INTO public.startlist_entries (event_id, athlete_id, category, wave, name_order, pb_order) VALUES ('leeds-2027', 'a-1002', 'open', '10:20', 'sam o''sample', 5200);
INSERT INTO public.startlist_entries (event_id, athlete_id, category, wave, name_order, pb_order) VALUES ('leeds-2027', 'a-1003', 'pro', '18:00', 'noor voorbeeld', NULL);
INSERT INTO public.startlist_entries (event_id, athlete_id, category, wave, name_order, pb_order) VALUES ('leeds-2027', 'a-1001', 'open', '9:10', 'ines exemplo', 5040);
INSERT INTO public.support_messages (user_id, id, subject, body, received_at, next_try_at, mailed_at) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'supportMessage', 'Sled weights', 'Is the sled included?', '2027-01-06 07:48:11.732581+00', '2027-01-06 07:48:11.732581+00', NULL);
INSERT INTO public.users (id, email, created_at, head_position, head_mark) VALUES ('ad128729-7abb-4f0a-a328-de7966e66797', 'ada@example.com', '2027-01-06 07:48:11.702835+00', 8, 'rP9uRp4XQKX2');
ALTER TABLE ONLY public.startlist_entries
    ADD CONSTRAINT "an athlete can enter each category of an event once" PRIMARY KEY (event_id, athlete_id, category);
ALTER TABLE ONLY public.race_results
    ADD CONSTRAINT "an athlete can have one result in each category of an event" PRIMARY KEY (event_id, athlete_id, category);
ALTER TABLE ONLY public.athletes
    ADD CONSTRAINT athletes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.history_marks
    ADD CONSTRAINT history_marks_pkey PRIMARY KEY (user_id, mark);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.program_templates
    ADD CONSTRAINT program_templates_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.race_events
    ADD CONSTRAINT race_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (subject, rule);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (user_id, id, type);
ALTER TABLE ONLY public.seeds
    ADD CONSTRAINT seeds_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.social_flows
    ADD CONSTRAINT social_flows_pkey PRIMARY KEY (state_hash);
ALTER TABLE ONLY public.social_identities
    ADD CONSTRAINT social_identities_pkey PRIMARY KEY (issuer, subject);
ALTER TABLE ONLY public.social_tickets
    ADD CONSTRAINT social_tickets_pkey PRIMARY KEY (ticket_hash);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX athletes_by_name ON public.athletes USING btree (search_name, id);
CREATE INDEX athletes_by_trigram ON public.athletes USING gin (search_name public.gin_trgm_ops) WITH (fastupdate=off);
CREATE INDEX athletes_by_word ON public.athletes USING gin (array_to_tsvector(array_remove(string_to_array(search_name, ' '::text), ''::text))) WITH (fastupdate=off);
CREATE INDEX race_events_date_idx ON public.race_events USING btree (date);
CREATE INDEX race_results_athlete_id_idx ON public.race_results USING btree (athlete_id);
CREATE INDEX race_results_event_id_rank_idx ON public.race_results USING btree (event_id, rank);
CREATE UNIQUE INDEX records_user_id_position_idx ON public.records USING btree (user_id, "position");
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX social_identities_user_id_idx ON public.social_identities USING btree (user_id);
CREATE INDEX startlist_entries_athlete_id_idx ON public.startlist_entries USING btree (athlete_id);
CREATE INDEX startlist_entries_event_id_name_order_idx ON public.startlist_entries USING btree (event_id, name_order);
CREATE INDEX startlist_entries_event_id_pb_order_name_order_idx ON public.startlist_entries USING btree (event_id, pb_order, name_order);
CREATE INDEX startlist_entries_event_id_wave_order_name_order_idx ON public.startlist_entries USING btree (event_id, wave_order, name_order);
CREATE INDEX support_messages_next_try_at_idx ON public.support_messages USING btree (next_try_at) WHERE (mailed_at IS NULL);
CREATE TRIGGER check_category BEFORE INSERT OR UPDATE ON public.race_results FOR EACH ROW EXECUTE FUNCTION public.check_event_category();
CREATE TRIGGER check_category BEFORE INSERT OR UPDATE ON public.startlist_entries FOR EACH ROW EXECUTE FUNCTION public.check_event_category();
CREATE TRIGGER check_sessions BEFORE INSERT OR UPDATE ON public.program_templates FOR EACH ROW EXECUTE FUNCTION public.check_program_sessions();
CREATE TRIGGER copy_order BEFORE INSERT OR UPDATE ON public.startlist_entries FOR EACH ROW EXECUTE FUNCTION public.copy_athlete_order();
CREATE TRIGGER refresh_order AFTER UPDATE ON public.athletes FOR EACH ROW WHEN (((old.search_name IS DISTINCT FROM new.search_name) OR (old.pb_sec IS DISTINCT FROM new.pb_sec))) EXECUTE FUNCTION public.refresh_athlete_order();
ALTER TABLE ONLY public.race_results
    ADD CONSTRAINT "athlete_id must be the id of a row in athletes" FOREIGN KEY (athlete_id) REFERENCES public.athletes(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public.startlist_entries
    ADD CONSTRAINT "athlete_id must be the id of a row in athletes" FOREIGN KEY (athlete_id) REFERENCES public.athletes(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public.race_results
    ADD CONSTRAINT "event_id must be the id of a row in race_events" FOREIGN KEY (event_id) REFERENCES public.race_events(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public.startlist_entries
    ADD CONSTRAINT "event_id must be the id of a row in race_events" FOREIGN KEY (event_id) REFERENCES public.race_events(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public.history_marks
    ADD CONSTRAINT history_marks_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.social_identities
    ADD CONSTRAINT social_identities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.social_tickets
    ADD CONSTRAINT social_tickets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
