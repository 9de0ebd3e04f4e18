const STATUS_BY_CODE = {
  unauthorized: 401,
  not_found: 404,
  slot_unavailable: 409,
  visit_not_cancellable: 409,
  already_redeemed: 409,
  prescription_expired: 409,
  pharmacy_not_found: 422,
  invalid_request: 422,
  unavailable: 503,
};

export class PartnerError extends Error {
  name = 'PartnerError';

  constructor(code, detail) {
    super(detail);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}
