CREATE TABLE "image_embeddings" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"signature" "varbit" NOT NULL,
	"descriptors" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "indexed_versions" (
	"version" integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "image_embeddings" ADD CONSTRAINT "image_embeddings_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;