from tilia.database import Base


async def dump_database(connection):
    """Return every stored value as bytes, to search for plaintext."""
    values = [
        value if isinstance(value, bytes) else str(value).encode()
        for table in Base.metadata.sorted_tables
        for row in await connection.fetch(f"SELECT * FROM {table.name}")
        for value in row
    ]
    return b"\n".join(values)


async def backdate_column(connection, table, column, interval):
    await connection.execute(f"UPDATE {table} SET {column} = {column} - $1::interval", interval)


async def count_rows(connection, table):
    return await connection.fetchval(f"SELECT count(*) FROM {table}")
