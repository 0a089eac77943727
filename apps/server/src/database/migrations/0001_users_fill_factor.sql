-- Follows and marks keep updating the counts of a user. With free space on its page, the new row
-- version stays there and no index needs a new entry.
ALTER TABLE "users" SET (fillfactor = 90);
