export type FindErrorCode = 'futureDate' | 'noPosition' | 'unreadableImage';
