CREATE TABLE `calendar_access` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`granteeId` text NOT NULL,
	`grantedAt` text
);
--> statement-breakpoint
CREATE TABLE `horse_access` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`granteeId` text NOT NULL,
	`grantedAt` text,
	`horseId` text NOT NULL,
	`role` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `riders` (
	`id` text PRIMARY KEY NOT NULL,
	`handle` text NOT NULL,
	`displayName` text NOT NULL,
	`premiumEndsAt` text
);
--> statement-breakpoint
CREATE TABLE `care_events` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`type` text NOT NULL,
	`doneOn` text NOT NULL,
	`nextDueDate` text,
	`remindDaysBefore` integer NOT NULL,
	`createdAt` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `care_events_by_horse` ON `care_events` (`horseId`,`type`,`doneOn`,`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `challenge_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`challengeId` text NOT NULL,
	`userId` text NOT NULL,
	`badgeShown` integer NOT NULL,
	`progress` real,
	`completedAt` text,
	`outcome` text
);
--> statement-breakpoint
CREATE TABLE `challenges` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`metric` text NOT NULL,
	`targetValue` real,
	`countedSessions` text NOT NULL,
	`startsOn` text NOT NULL,
	`endsOn` text NOT NULL,
	`joinOpensOn` text,
	`slug` text,
	`creatorId` text,
	`opponentId` text,
	`isClosed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_exports` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`fingerprint` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `horses` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`projection` text NOT NULL,
	`name` text NOT NULL,
	`breed` text,
	`birthYear` integer,
	`photoId` text,
	`isPhotoStored` integer DEFAULT false NOT NULL,
	`isArchived` integer NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `location_shares` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`status` text NOT NULL,
	`expiresAtMs` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plan_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`activityType` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`authorId` text NOT NULL,
	`horseId` text,
	`date` text NOT NULL,
	`status` text NOT NULL,
	`title` text NOT NULL,
	`activityType` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plans_by_date` ON `plans` (`date`);--> statement-breakpoint
CREATE INDEX `plans_by_horse` ON `plans` (`horseId`,`date`,`ownerId`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `pending_data` (
	`sessionId` text NOT NULL,
	`source` text NOT NULL,
	`expiresAtMs` real NOT NULL,
	PRIMARY KEY(`sessionId`, `source`)
);
--> statement-breakpoint
CREATE TABLE `recording_increments` (
	`sequenceNumber` integer PRIMARY KEY NOT NULL,
	`points` text NOT NULL,
	`firstSegmentIndex` integer NOT NULL,
	`gaitSegments` text NOT NULL,
	`pauses` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`isFinished` integer NOT NULL,
	`offsetSec` real NOT NULL,
	`offsetEpochMs` real NOT NULL,
	`pausedAtOffsetSec` real,
	`setup` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cached_responses` (
	`key` text PRIMARY KEY NOT NULL,
	`fetchedAt` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `session_uploads` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`syncState` text NOT NULL,
	`isAccepted` integer NOT NULL,
	`nextChunkIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`projection` text NOT NULL,
	`kind` text NOT NULL,
	`source` text NOT NULL,
	`horseId` text,
	`isInHorseHistory` integer NOT NULL,
	`planId` text,
	`startedAt` text NOT NULL,
	`timeZone` text NOT NULL,
	`localStartDate` text NOT NULL,
	`durationSec` real NOT NULL,
	`title` text,
	`rideType` text,
	`isPrivate` integer NOT NULL,
	`isRouteShared` integer NOT NULL,
	`energyKcal` integer,
	`elapsedSec` integer NOT NULL,
	`movingSec` integer NOT NULL,
	`distanceM` real NOT NULL,
	`climbM` real NOT NULL,
	`maxSpeedMps` real,
	`hasWeakGps` integer NOT NULL,
	`leftTurnSec` integer NOT NULL,
	`rightTurnSec` integer NOT NULL,
	`haltSec` integer NOT NULL,
	`walkSec` integer NOT NULL,
	`trotSec` integer NOT NULL,
	`canterSec` integer NOT NULL,
	`longestCanterSec` integer NOT NULL,
	`transitionCount` integer NOT NULL,
	`averageHeartRateBpm` integer,
	`maxHeartRateBpm` integer,
	`trimStartOffsetSec` real NOT NULL,
	`trimEndOffsetSec` real NOT NULL,
	`trackRevision` integer NOT NULL,
	`trackChunkCount` integer NOT NULL,
	`isTrackStored` integer NOT NULL,
	`notes` text NOT NULL,
	`pauses` text NOT NULL,
	`planStepRanges` text NOT NULL,
	`gaitSegments` text NOT NULL,
	`trimmedGaitSegments` text NOT NULL,
	`routePreview` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_user` ON `sessions` (`userId`,`localStartDate`,`startedAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_horse` ON `sessions` (`horseId`,`isInHorseHistory`,`localStartDate`,`startedAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_plan` ON `sessions` (`planId`);--> statement-breakpoint
CREATE INDEX `sessions_by_user_distanceM` ON `sessions` (`userId`,`kind`,`distanceM`);--> statement-breakpoint
CREATE INDEX `sessions_by_horse_distanceM` ON `sessions` (`horseId`,`isInHorseHistory`,`distanceM`);--> statement-breakpoint
CREATE INDEX `sessions_by_user_maxSpeedMps` ON `sessions` (`userId`,`kind`,`maxSpeedMps`);--> statement-breakpoint
CREATE INDEX `sessions_by_horse_maxSpeedMps` ON `sessions` (`horseId`,`isInHorseHistory`,`maxSpeedMps`);--> statement-breakpoint
CREATE INDEX `sessions_by_user_longestCanterSec` ON `sessions` (`userId`,`kind`,`longestCanterSec`);--> statement-breakpoint
CREATE INDEX `sessions_by_horse_longestCanterSec` ON `sessions` (`horseId`,`isInHorseHistory`,`longestCanterSec`);--> statement-breakpoint
CREATE INDEX `sessions_by_user_climbM` ON `sessions` (`userId`,`kind`,`climbM`);--> statement-breakpoint
CREATE INDEX `sessions_by_horse_climbM` ON `sessions` (`horseId`,`isInHorseHistory`,`climbM`);--> statement-breakpoint
CREATE INDEX `sessions_by_user_movingSec` ON `sessions` (`userId`,`kind`,`movingSec`);--> statement-breakpoint
CREATE INDEX `sessions_by_horse_movingSec` ON `sessions` (`horseId`,`isInHorseHistory`,`movingSec`);--> statement-breakpoint
CREATE TABLE `track_chunks` (
	`sessionId` text NOT NULL,
	`chunkIndex` integer NOT NULL,
	`trackRevision` integer NOT NULL,
	`chunk` text NOT NULL,
	PRIMARY KEY(`sessionId`, `chunkIndex`)
);
--> statement-breakpoint
CREATE TABLE `bucket_hashes` (
	`bucketIndex` integer PRIMARY KEY NOT NULL,
	`hash` text NOT NULL,
	`appVersion` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejected_mutations` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`code` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`sequenceNumber` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`mutation` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `watch_reports` (
	`sessionId` text NOT NULL,
	`sequenceNumber` integer NOT NULL,
	`report` text NOT NULL,
	PRIMARY KEY(`sessionId`, `sequenceNumber`)
);
--> statement-breakpoint
CREATE TABLE `watch_sessions` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`lastReceivedAtMs` integer NOT NULL,
	`hasUnappliedReports` integer NOT NULL,
	`lastCommandSequenceNumber` integer,
	`finalSequenceNumber` integer,
	`isWorkoutSaved` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `watch_sessions_by_status` ON `watch_sessions` (`status`);