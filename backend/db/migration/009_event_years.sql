-- A date column never sees the text that it was read from, and reads 04/03/27 as 27 March 2004. Every
-- such date whose day and month could be swapped falls before 2013, and the sport began in 2017.
create function check_event_year() returns trigger language plpgsql as $$
begin
  if new.date < '2017-01-01' then
    raise check_violation using message =
      format('Event %s: its date reads as %s. Write it as YYYY-MM-DD, in 2017 or later.', new.name, new.date);
  end if;
  return new;
end
$$;

create trigger check_year before insert or update of date on race_events
  for each row execute function check_event_year();
