export type FindErrorCode = 'unreadableImage';
