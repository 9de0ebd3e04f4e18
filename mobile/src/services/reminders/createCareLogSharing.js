import { listCareEvents, listEpisodes } from '../../domain/reminders/careLog';
import { renderCareLogPage } from '../../domain/reminders/careLogPage';
import { createFormatters } from '../../i18n/createFormatters';
import { toCalendarDate } from '../../utils/dates';

const ALL_DATES = { firstDate: '1900-01-01', lastDate: '2099-12-31' };

export function createCareLogSharing({ localization: { i18n }, recordSharing, sync }) {
  function renderPage(person, eventLists, notes = []) {
    const { t } = i18n;
    const formatters = createFormatters(i18n.language);
    const { isEnabled, lastSyncAt } = sync.store.getState();
    const syncNote =
      isEnabled && lastSyncAt
        ? t('careLog.print.lastSync', {
            time: `${formatters.formatDate(lastSyncAt)}, ${formatters.formatTime(lastSyncAt)}`,
          })
        : t('careLog.print.onePhone');
    const context = { t, formatters, today: toCalendarDate(new Date()) };
    return renderCareLogPage(person, { eventLists, notes: [...notes, syncNote] }, context);
  }

  /** Opens the share sheet with a PDF of `events`, which has at least one. */
  async function sharePdf(person, events) {
    await recordSharing.shareHtmlAsPdf(renderPage(person, [events]), i18n.t('careLog.title'));
  }

  /**
   * Resolves to the bytes of a PDF of all the person's episodes among the log entries in `entries`,
   * or to null without any.
   */
  async function createEpisodesPdf(person, entries) {
    const events = listCareEvents(entries, { personId: person.id, ...ALL_DATES });
    const eventLists = listEpisodes(events).map((episode) => episode.events);
    if (eventLists.length === 0) return null;
    const html = renderPage(person, eventLists, [i18n.t('careLog.print.unscheduledOnly')]);
    return recordSharing.printHtml(html);
  }

  return { sharePdf, createEpisodesPdf };
}
