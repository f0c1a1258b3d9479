-- A program may hold step tables, from which each athlete's weeks are built.
alter table program_templates
  add column threads jsonb
    constraint "threads must be a JSON object, or null" check (jsonb_typeof(threads) = 'object'),
  drop column revision;

-- A row without threads keeps the revision that it had, so seeding still knows which rows were edited.
alter table program_templates add column revision text not null generated always as (
  md5(
    title || '|' || summary || '|' || race_category || '|' || level || '|' || weeks::text || '|'
    || sessions_per_week::text || '|' || published::text || '|' || sessions::text || '|'
    || coalesce(week_aims::text, '') || '|' || coalesce(base_sessions::text, '')
    || coalesce('|' || threads::text, '')
  )
) stored;

-- Threads win over sessions, so an edit to the sessions alone would otherwise reach no athlete.
create function drop_program_threads() returns trigger language plpgsql as $$
begin
  new.threads := null;
  return new;
end
$$;

create trigger sessions_replace_threads before update on program_templates
  for each row
  when (new.sessions is distinct from old.sessions and new.threads is not distinct from old.threads)
  execute function drop_program_threads();
