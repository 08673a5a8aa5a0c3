/** Text lengths count Unicode code points. */
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_STORE_NAME_LENGTH = 40;
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 40;

export const MIN_QUANTITY = 0.01;
export const MAX_QUANTITY = 9999;
export const MAX_QUANTITY_DECIMALS = 3;

export const MAX_LIST_COUNT = 100;
export const MAX_STORE_COUNT = 100;
export const MAX_ITEM_COUNT = 1000;
export const MAX_HISTORY_ENTRY_COUNT = 5000;
export const MAX_CACHED_PRODUCT_COUNT = 1000;
export const MAX_SUGGESTION_COUNT = 8;
export const MAX_RECENT_LIST_COUNT = 5;
export const MAX_PARTICIPANT_COUNT = 50;
/** Records and tombstones in one upload. */
export const MAX_BATCH_SIZE = 200;
