"""The random user ID and activation code that a letter carries."""

import secrets

# Free of the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V.
CODE_ALPHABET = "ACDEFHJKMNPRTWXY3479"


def generate_characters(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def generate_user_id() -> str:
    return generate_characters(8)


def generate_activation_code() -> str:
    return "-".join(generate_characters(4) for _ in range(3))
