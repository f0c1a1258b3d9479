-- Until it has statistics for a large table, the planner rates this index as good as the primary key
-- for finding a record by id, and then reads the account's whole history for each one. Every
-- position is above 0, but only a query that says so may use the index.
drop index records_user_id_position_idx;
create unique index records_by_position on records (user_id, position) where position > 0;
