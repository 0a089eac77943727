ALTER TABLE "brands" DROP CONSTRAINT "brands_name_unique";--> statement-breakpoint
ALTER TABLE "items" DROP CONSTRAINT "items_name_unique";--> statement-breakpoint
ALTER TABLE "series" DROP CONSTRAINT "series_name_unique";--> statement-breakpoint
CREATE UNIQUE INDEX "brands_name_index" ON "brands" USING btree ("name_key") WHERE not "brands"."is_archived";--> statement-breakpoint
CREATE UNIQUE INDEX "items_name_index" ON "items" USING btree ("series_id","name_key") WHERE not "items"."is_archived";--> statement-breakpoint
CREATE INDEX "items_series_index" ON "items" USING btree ("series_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "series_name_index" ON "series" USING btree ("brand_id","name_key") WHERE not "series"."is_archived";--> statement-breakpoint
CREATE INDEX "series_brand_index" ON "series" USING btree ("brand_id");