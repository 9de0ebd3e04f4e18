import { zSlotList, zVisitDetail, zVisitListPage } from '../../api/generated/schemas';
import { AppError } from '../../utils/AppError';
import { isAllowedPartnerUrl } from '../../utils/webUrls';

// The version of the text under `visits.consent`. The server stores it with the time of consent.
const CONSENT_VERSION = 2;

export function createVisitService({ api, config, scheduledVisits, visitDraft }) {
  const fetchVisit = (id) => api.requestJson(zVisitDetail, { url: `/visits/${id}` });

  /** Omits `roomUrl`, so that a cached visit can never open a room. */
  function sanitizeVisit({ roomUrl, media, ...visit }) {
    return { ...visit, media: media.filter(({ url }) => isAllowedPartnerUrl(url, config.apiUrl)) };
  }

  async function fetchPage(params) {
    const page = await api.requestJson(zVisitListPage, { url: '/visits', params });
    return { ...page, items: page.items.map(sanitizeVisit) };
  }

  async function listSlots() {
    const { items } = await api.requestJson(zSlotList, { url: '/visits/slots' });
    return items.map((slot) => slot.startsAt);
  }

  /** Lists the visits that are open or have an unread outcome. */
  async function listCurrentVisits() {
    const items = [];
    let unsupportedItemCount = 0;
    let cursor;
    do {
      const page = await fetchPage({ current: true, cursor });
      items.push(...page.items);
      unsupportedItemCount += page.unsupportedItemCount ?? 0;
      cursor = page.nextCursor;
    } while (cursor);
    // An omitted visit may be a booked one, which must keep its reminder.
    if (unsupportedItemCount === 0) await scheduledVisits.replaceVisits(items);
    else for (const visit of items) await scheduledVisits.updateVisit(visit);
    // A pending booking may be in its first attempt, whose refusal leaves no visit.
    await visitDraft.deleteDraftIfBooked(
      items.filter((visit) => visit.pendingRequest !== 'booking'),
    );
    return { items, unsupportedItemCount };
  }

  async function getRoomUrl(id) {
    const { status, roomUrl } = await fetchVisit(id);
    if (status !== 'inCall') throw new AppError('call_ended', `The visit has status=${status}`);
    if (!isAllowedPartnerUrl(roomUrl, config.apiUrl)) {
      throw new AppError('room_insecure', 'roomUrl is not an HTTPS URL');
    }
    return roomUrl;
  }

  async function postVisitChange(url, data) {
    const visit = await api.requestJson(zVisitDetail, { method: 'post', url, data });
    await scheduledVisits.updateVisit(visit);
    await visitDraft.deleteDraftIfBooked([visit]);
    return sanitizeVisit(visit);
  }

  return {
    listSlots,
    listCurrentVisits,
    listVisits: fetchPage,
    listPastVisits: (cursor) => fetchPage({ open: false, cursor }),
    getVisit: async (id) => sanitizeVisit(await fetchVisit(id)),
    getRoomUrl,
    /** Call this only after the user's consent. A repeated `request.id` returns the first visit. */
    bookVisit: (request) =>
      postVisitChange('/visits', { ...request, consentVersion: CONSENT_VERSION }),
    cancelVisit: (id) => postVisitChange(`/visits/${id}/cancel`),
    markOutcomeRead: (id) => api.request({ method: 'post', url: `/visits/${id}/read` }),
  };
}
