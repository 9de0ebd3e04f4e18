// The direction of imports in mobile/src, as zones of the rule import/no-restricted-paths.

// A role imports only those before it.
const ROLES = [
  ['utils'],
  ['constants', 'i18n', 'api'],
  ['domain'],
  ['services'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['navigation', 'providers'],
];

// An area imports only those before it, in whichever role.
const AREAS = [
  'access',
  'record',
  'sync',
  'reminders',
  'invoices',
  'submissions',
  'mailbox',
  'costs',
  'visits',
  'dataExport',
];

// These serve every area, so they import none.
const SHARED_PATHS = [
  '{domain,hooks,components}/*.js',
  'services/!(createServices|storageMigrations).js',
  '*/{form,media,notifications,storage}/**',
];

const toGlob = (pattern) => `./mobile/src/${pattern}`;
const toRoleGlobs = (roles) => roles.map((role) => toGlob(`${role}/**`));
const toAreaGlobs = (areas) => areas.map((area) => toGlob(`*/${area}/**`));

const roleZones = ROLES.map((roles, index) => ({
  target: toRoleGlobs(roles),
  from: toRoleGlobs([...ROLES.slice(index + 1).flat(), 'adapters']),
  message: 'Imports point down ROLES in eslint.zones.js, and only an entry point imports adapters.',
}));

const areaZones = AREAS.slice(0, -1).map((area, index) => ({
  target: toAreaGlobs([area]),
  from: toAreaGlobs(AREAS.slice(index + 1)),
  message: 'An area imports only those before it in AREAS. Compose them in navigation/.',
}));

const screenZones = [...AREAS, 'help', 'home', 'profile', 'system', 'viewer'].map((name) => ({
  target: toGlob(`screens/!(${name})/**`),
  from: toGlob(`screens/${name}/**`),
  message: `A part that other areas show belongs in components/${name}.`,
}));

const sharedZone = {
  target: SHARED_PATHS.map(toGlob),
  from: toAreaGlobs(AREAS),
  message: 'Shared code imports no area.',
};

module.exports = { IMPORT_ZONES: [...roleZones, ...areaZones, ...screenZones, sharedZone] };
