const DENIAL_CODES = ['account_locked', 'abroad_only'];

/** Whether the server accepted the credentials, and denies the account access with `errorCode`. */
export const isDenialCode = (errorCode) => DENIAL_CODES.includes(errorCode);
