from uuid import uuid4

from tests.support.api import read_json
from tests.support.partner import PHARMACY
from tilia.prescriptions.tracking import create_redemption_poller
from tilia.visits.polling import create_visit_poller

PRESCRIPTION = {
    "id": "prescription-1",
    "medication": "Ibuprofen",
    "strength": "600 mg",
    "form": None,
    "instructions": None,
    "issuedAt": "2027-01-13T07:27:02Z",
    "validUntil": "2099-04-13",
}
IN_CALL_VISIT_FIELDS = {
    "status": "inCall",
    "doctor": {"name": "Dr. Aylin Demir", "specialty": "General medicine"},
    "roomUrl": "https://partner.example/rooms/1",
    "startedAt": "2027-01-13T07:16:10Z",
}
COMPLETED_VISIT_FIELDS = {
    "status": "completed",
    "summary": "Viral infection",
    "prescriptions": [PRESCRIPTION],
}
PHARMACY_REQUEST = {"method": "pharmacy", "pharmacyId": PHARMACY["id"]}
DELIVERY_REQUEST = {
    "method": "delivery",
    "deliveryAddress": {
        "name": "Hanna Größer",
        "street": "Elbweg 3",
        "postcode": "01097",
        "city": "Dresden",
    },
}


async def request_visit(policyholder, **fields):
    body = {"id": str(uuid4()), "mode": "now", "symptoms": "Sore throat", "consentVersion": 2}
    return await policyholder.client.post("/visits", json=body | fields)


async def get_visit(policyholder, visit):
    return read_json(await policyholder.client.get(f"/visits/{visit['id']}"))


async def cancel_visit(policyholder, visit):
    return await policyholder.client.post(f"/visits/{visit['id']}/cancel")


def create_poller(app, factory):
    return factory(app.state.database, app.state.cipher, app.state.partner, app.state.settings)


async def run_visit_poll(app):
    await create_poller(app, create_visit_poller).poll_due_rows()


async def run_redemption_poll(app):
    await create_poller(app, create_redemption_poller).poll_due_rows()
