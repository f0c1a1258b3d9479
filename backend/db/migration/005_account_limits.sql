-- Null once the account is deleted, so that an ownerless token hash says nothing more.
alter table sessions add column last_used_on date default current_date;
update sessions set last_used_on = null where user_id is null;

-- The size of the account's record bodies. Each write sets it, together with the head.
alter table users add column stored_bytes bigint not null default 0;
update users set stored_bytes = sizes.bytes
from (select user_id, sum(octet_length(body)) as bytes from records group by user_id) sizes
where id = sizes.user_id;

-- Most of the cost of storing a log is compressing it. The embedded database has no LZ4.
do $$
begin
  alter table records alter column body set compression lz4;
exception when feature_not_supported then
  null;
end
$$;
