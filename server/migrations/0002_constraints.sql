ALTER TABLE appointments ADD CONSTRAINT appointments_no_overlap
  EXCLUDE USING gist (staff_user_id WITH =, tstzrange(start, "end") WITH &&)
  WHERE (status <> 'cancelled');--> statement-breakpoint
-- Counters need not survive a crash, and an unlogged write waits for no disk flush.
ALTER TABLE rate_limits SET UNLOGGED;
