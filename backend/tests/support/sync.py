async def create_blob(policyholder, content=b"ciphertext"):
    return await policyholder.client.put(
        "/sync/blob", content=content, headers={"If-None-Match": "*"}
    )


async def replace_blob(policyholder, etag, content=b"new ciphertext"):
    return await policyholder.client.put("/sync/blob", content=content, headers={"If-Match": etag})


async def upload_attachment(policyholder, attachment_id, content=b"x"):
    return await policyholder.client.put(f"/sync/attachments/{attachment_id}", content=content)
