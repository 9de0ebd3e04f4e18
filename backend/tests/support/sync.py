MONTH_NAME = "log-2027-01"


async def create_blob(policyholder, content=b"ciphertext"):
    return await policyholder.client.put(
        "/sync/blob", content=content, headers={"If-None-Match": "*"}
    )


async def replace_blob(policyholder, etag, content=b"new ciphertext"):
    return await policyholder.client.put("/sync/blob", content=content, headers={"If-Match": etag})


async def upload_month(
    policyholder, entries_etag, content=b"month ciphertext", *, name=MONTH_NAME, etag=None
):
    """Replace `etag`, or create the month without one."""
    return await policyholder.client.put(
        f"/sync/partitions/{name}",
        params={"entriesRevision": entries_etag.strip('"')},
        content=content,
        headers={"If-Match": etag} if etag else {"If-None-Match": "*"},
    )


async def upload_attachment(policyholder, attachment_id, content=b"x"):
    return await policyholder.client.put(f"/sync/attachments/{attachment_id}", content=content)
