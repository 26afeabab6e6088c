export const MEGABYTE = 1024 * 1024;

export const BASIC_PLAN_LIMITS = {eventLimit: 3, guestLimitPerEvent: 300};

export const MAX_NAME_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_PARTY_SIZE = 10;
export const MAX_CATEGORY_NAME_LENGTH = 40;

export const MAX_TITLE_LENGTH = 120;
export const MAX_VENUE_NAME_LENGTH = 120;
export const MAX_VENUE_ADDRESS_LENGTH = 300;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_CAPACITY = 10_000;
export const MAX_BANNER_BYTES = 5 * MEGABYTE;

export const MAX_SEAT_COUNT = 20;

export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_FILE_COUNT = 20;
export const MAX_FILE_NAME_LENGTH = 120;

export const MAX_MESSAGE_LENGTH = 2000;
