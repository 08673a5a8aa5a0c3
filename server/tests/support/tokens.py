import time

import jwt


def load_key(key, algorithm):
    return None if algorithm == "none" else jwt.Key.load(key, algorithm)


def sign_token(user_id, secret_key, lifetime_seconds=3600, algorithm="HS256"):
    claims = {"sub": user_id, "exp": int(time.time()) + lifetime_seconds}
    return jwt.encode(claims, load_key(secret_key, algorithm), algorithm)


INVALID_TOKEN_BUILDERS = {
    "malformed": lambda _user_id, _secret_key: "not-a-token",
    "expired": lambda user_id, secret_key: sign_token(user_id, secret_key, lifetime_seconds=-1),
    "forged": lambda user_id, secret_key: sign_token(user_id, secret_key[::-1]),
    "unsigned": lambda user_id, _secret_key: sign_token(user_id, None, algorithm="none"),
}
