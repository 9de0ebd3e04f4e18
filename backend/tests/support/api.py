"""HTTP clients for each audience, and factories that go through the public routes."""

from dataclasses import dataclass
from itertools import count

from httpx import AsyncClient

from tests.support.environment import BACKOFFICE_API_KEY

PASSWORD = "linden-blossom-42"
NEW_PASSWORD = "another-password-7"
REQUEST_TIMEOUT_SECONDS = 60

policy_serial_numbers = count(1000)


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


def read_ids(response):
    return [item["id"] for item in read_json(response)["items"]]


def build_contract(**overrides):
    return {
        "givenName": "Hanna",
        "surname": "Größer",
        "birthDate": "1984-06-14",
        "street": "Lindenstraße 5",
        "postcode": "01097",
        "city": "Dresden",
        "contractType": "full",
        "telemedEligible": overrides.get("contractType", "full") == "full",
        **overrides,
    }


@dataclass
class Policyholder:
    client: AsyncClient
    contract: dict
    user_id: str
    access_token: str
    refresh_token: str

    @property
    def policy_number(self):
        return self.contract["policyNumber"]


class Api:
    def __init__(self, transport, base_url):
        self.transport = transport
        self.base_url = base_url
        self.anonymous = self.create_client()
        self.backoffice = self.create_client(BACKOFFICE_API_KEY)

    def create_client(self, token=None):
        return AsyncClient(
            transport=self.transport,
            base_url=self.base_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    async def save_contract(self, policy_number=None, **overrides):
        policy_number = policy_number or f"KV-4821-{next(policy_serial_numbers)}"
        path = f"/backoffice/contracts/{policy_number}"
        return read_json(await self.backoffice.put(path, json=build_contract(**overrides)))

    async def register_account(self, contract, **overrides):
        fields = ("policyNumber", "surname", "birthDate", "postcode")
        body = {field: contract[field] for field in fields} | overrides
        return await self.anonymous.post("/register", json=body)

    async def list_letters(self, contract):
        params = {"policyNumber": contract["policyNumber"]}
        return read_json(await self.backoffice.get("/backoffice/letters", params=params))["items"]

    async def request_letter(self, contract):
        read_json(await self.register_account(contract))
        [letter] = await self.list_letters(contract)
        return letter

    async def activate_account(self, letter, **overrides):
        body = {
            "userId": letter["userId"],
            "activationCode": letter["activationCode"],
            "password": PASSWORD,
        }
        return await self.anonymous.post("/activate", json=body | overrides)

    async def log_in(self, user_id, password=PASSWORD):
        return await self.anonymous.post("/login", json={"userId": user_id, "password": password})

    async def refresh_session(self, refresh_token):
        return await self.anonymous.post("/session/refresh", json={"refreshToken": refresh_token})

    async def get_account_status(self, contract):
        path = f"/backoffice/accounts/{contract['policyNumber']}"
        return read_json(await self.backoffice.get(path))["status"]

    async def set_account_status(self, contract, status):
        path = f"/backoffice/accounts/{contract['policyNumber']}"
        return read_json(await self.backoffice.patch(path, json={"status": status}))

    async def create_policyholder(self, **contract_overrides):
        contract = await self.save_contract(**contract_overrides)
        letter = await self.request_letter(contract)
        tokens = read_json(await self.activate_account(letter))
        return self._build_policyholder(contract, letter["userId"], tokens)

    async def add_device(self, policyholder):
        tokens = read_json(await self.log_in(policyholder.user_id))
        return self._build_policyholder(policyholder.contract, policyholder.user_id, tokens)

    def _build_policyholder(self, contract, user_id, tokens):
        return Policyholder(
            client=self.create_client(tokens["accessToken"]),
            contract=contract,
            user_id=user_id,
            access_token=tokens["accessToken"],
            refresh_token=tokens["refreshToken"],
        )
