"""A minimal telemedicine partner. Tests change its dictionaries to advance a visit."""

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from tests.support.environment import PARTNER_API_KEY
from tests.support.servers import wait_until

SLOT = "2099-01-13T07:15:00Z"
PHARMACY = {
    "id": "linden",
    "name": "Linden-Apotheke",
    "street": "Königstraße 14",
    "postcode": "01097",
    "city": "Dresden",
}
NULLABLE_VISIT_FIELDS = (
    "doctor",
    "queuePosition",
    "estimatedWaitMinutes",
    "roomUrl",
    "startedAt",
    "endedAt",
    "summary",
)


def build_refusal(code, status_code=409):
    return JSONResponse({"code": code, "detail": code}, status_code)


def build_not_found():
    return build_refusal("not_found", 404)


class PartnerMock:
    def __init__(self):
        self.url = None
        self.app = FastAPI()
        self.app.middleware("http")(self._inject_faults)
        self.app.get("/slots")(lambda: {"items": [{"startsAt": SLOT}]})
        self.app.post("/pharmacies/search")(lambda: {"items": [PHARMACY]})
        self.app.post("/visits")(self._create_visit)
        self.app.get("/visits/{key}")(lambda key: self.visits.get(key, build_not_found()))
        self.app.post("/visits/{key}/cancel")(self._cancel_visit)
        self.app.post("/redemptions")(self._create_redemption)
        self.app.get("/redemptions/{key}")(lambda key: self.redemptions.get(key, build_not_found()))
        self.reset_state()

    def reset_state(self):
        # A resource's id is its idempotency key.
        self.visits = {}
        self.redemptions = {}
        self.free_slots = [SLOT]
        self.request_bodies = []
        self.fixed_response = None
        self.is_stalled = False
        self.is_dropping_responses = False

    async def _inject_faults(self, request, call_next):
        self.request_bodies.append(await request.body())
        await wait_until(lambda: not self.is_stalled)
        if request.headers["Authorization"] != f"Bearer {PARTNER_API_KEY}":
            return build_refusal("unauthorized", 401)
        response = self.fixed_response or await call_next(request)
        return build_refusal("unavailable", 504) if self.is_dropping_responses else response

    async def _create_visit(self, request: Request, body: dict):
        key = request.headers["Idempotency-Key"]
        if key in self.visits or not body:
            return self.visits.get(key, build_refusal("invalid_request", 422))
        if body["slotAt"] not in {None, *self.free_slots}:
            return build_refusal("slot_unavailable")
        visit = dict.fromkeys(NULLABLE_VISIT_FIELDS) | {
            "id": key,
            "status": "scheduled" if body["slotAt"] else "waiting",
            "slotAt": body["slotAt"],
            "symptoms": body["symptoms"],
            "media": [],
            "prescriptions": [],
        }
        return self.visits.setdefault(key, visit)

    async def _cancel_visit(self, key):
        if key not in self.visits:
            return build_not_found()
        if self.visits[key]["status"] not in {"scheduled", "waiting", "cancelled"}:
            return build_refusal("visit_not_cancellable")
        self.visits[key]["status"] = "cancelled"
        return self.visits[key]

    async def _create_redemption(self, request: Request, body: dict):
        key = request.headers["Idempotency-Key"]
        if key in self.redemptions or not body:
            return self.redemptions.get(key, build_refusal("invalid_request", 422))
        redeemed_ids = {redemption["prescriptionId"] for redemption in self.redemptions.values()}
        if body["prescriptionId"] in redeemed_ids:
            return build_refusal("already_redeemed")
        if body["pharmacyId"] not in {None, PHARMACY["id"]}:
            return build_refusal("pharmacy_not_found", 422)
        redemption = {"id": key, "status": "accepted", "pharmacy": body["pharmacyId"] and PHARMACY}
        return self.redemptions.setdefault(key, body | redemption)
