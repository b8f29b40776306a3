// limits.test.ts compares these values with the server's OpenAPI file.
export const MAX_GUESTS_AT_OPENING = 30;
export const MAX_QTY = 99;
export const MAX_LINES_PER_ROUND = 200;
export const MAX_GROUPS_PER_ITEM = 10;
export const MAX_CHOICES_PER_GROUP = 30;
export const MAX_PRICE_CENTS = 100_000_000;
export const MAX_SERVICE_FEE_PCT = 20;
export const MAX_CUSTOMER_NAME_LENGTH = 40;
export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 120;
export const MAX_ALLERGY_NOTE_LENGTH = 1000;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_RESTAURANT_NAME_LENGTH = 60;
export const MAX_TABLE_COUNT = 500;
export const MAX_TABLE_LABEL_LENGTH = 10;
export const MAX_TABLE_SIZE_MAP_UNITS = 2000;
export const MAX_ZONE_NAME_LENGTH = 30;
