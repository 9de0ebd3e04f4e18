export const getFullName = ({ givenName, surname }) => `${givenName} ${surname}`;
