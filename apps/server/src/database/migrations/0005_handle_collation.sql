DROP INDEX "users_handle_prefix_index";--> statement-breakpoint
CREATE INDEX "users_handle_prefix_index" ON "users" USING btree (("handle" collate "C"));