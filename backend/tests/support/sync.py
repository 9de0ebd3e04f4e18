async def create_blob(holder, content=b"ciphertext"):
    return await holder.client.put("/sync/blob", content=content, headers={"If-None-Match": "*"})


async def replace_blob(holder, etag, content=b"new ciphertext"):
    return await holder.client.put("/sync/blob", content=content, headers={"If-Match": etag})


async def upload_attachment(holder, attachment_id, content=b"x"):
    return await holder.client.put(f"/sync/attachments/{attachment_id}", content=content)
