async def test_health_returns_200_when_the_database_answers(client):
    response = await client.get("/health")

    assert response.status_code == 200
