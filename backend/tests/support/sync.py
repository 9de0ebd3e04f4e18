async def create_blob(holder, content=b"ciphertext"):
    return await holder.client.put("/sync/blob", content=content, headers={"If-None-Match": "*"})


async def replace_blob(holder, etag, content=b"new ciphertext"):
    return await holder.client.put("/sync/blob", content=content, headers={"If-Match": etag})
