import { zPharmacyList, zPrescription, zPrescriptionListPage } from '../../api/generated/schemas';

export function createPrescriptionService({ api }) {
  async function searchPharmacies(query) {
    const { items } = await api.requestJson(zPharmacyList, {
      method: 'post',
      url: '/pharmacies/search',
      data: { query },
    });
    return items;
  }

  return {
    searchPharmacies,
    listPrescriptions: (params) =>
      api.requestJson(zPrescriptionListPage, { url: '/prescriptions', params }),
    getPrescription: (id) => api.requestJson(zPrescription, { url: `/prescriptions/${id}` }),
    redeemPrescription: (id, data) =>
      api.requestJson(zPrescription, { method: 'post', url: `/prescriptions/${id}/redeem`, data }),
  };
}
