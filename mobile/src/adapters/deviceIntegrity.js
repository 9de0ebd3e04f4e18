export const deviceIntegrity = {};
