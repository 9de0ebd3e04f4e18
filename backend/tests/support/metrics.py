from prometheus_client.parser import text_string_to_metric_families

METRICS_API_KEY = "metrics-api-key-for-tests"


async def read_sample(api, name, **labels):
    response = await api.create_client(METRICS_API_KEY).get("/metrics")
    values = (
        sample.value
        for family in text_string_to_metric_families(response.raise_for_status().text)
        for sample in family.samples
        if (sample.name, sample.labels) == (name, labels)
    )
    return next(values, None)
