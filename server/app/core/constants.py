"""The app's identifiers, and the limits and lifetimes that the server enforces."""

from datetime import timedelta

APP_URL_SCHEME = "punnet"
APPLE_BUNDLE_ID = "app.punnet"
ANDROID_PACKAGE = "app.punnet"

MAX_BODY_BYTES = 1024 * 1024
MAX_SOCKET_MESSAGE_BYTES = 4096
MAX_BATCH_SIZE = 200
# Greater than MAX_BATCH_SIZE, so that a page always holds at least one whole revision.
MAX_PAGE_SIZE = 500
MAX_LISTS_PER_USER = 100
MAX_MEMBERS_PER_LIST = 50
# Twice the app's limit, so that concurrent adds to a full list still fit.
MAX_ITEMS_PER_LIST = 2000
MAX_STORES_PER_USER = 100
MAX_STORES_PER_LIST = MAX_STORES_PER_USER * MAX_MEMBERS_PER_LIST

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
REFRESH_TOKEN_LIFETIME = timedelta(days=365)
NONCE_LIFETIME = timedelta(minutes=10)
INVITATION_LIFETIME = timedelta(days=7)
# Far beyond any phone's clock error, and far below the greatest 13-digit time (the year 2286).
MAX_CLOCK_SKEW_YEARS = 100
