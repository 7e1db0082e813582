CREATE TABLE `applied_mutations` (
	`sequenceNumber` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`mutation` text NOT NULL
);
