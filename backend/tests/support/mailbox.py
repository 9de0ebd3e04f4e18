import re

from httpx import URL

from tests.support.api import read_json

EMAIL_ADDRESS = "hanna@example.org"


def read_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def extract_link(message):
    return URL(re.search(r"http\S+", read_body(message)).group())


async def update_mailbox(policyholder, **changes):
    return read_json(await policyholder.client.patch("/mailbox", json=changes))


async def confirm_email(client, message):
    return await client.post("/mailbox/confirm", data=dict(extract_link(message).params))
