import {
  zStatementDetail,
  zStatementListPage,
  zStatementSummary,
} from '../../api/generated/schemas';
import { MEDIA_TYPES } from '../../constants/mediaTypes';

export function createStatementService({ api, unlinkedItems }) {
  async function fetchSummary() {
    const summary = await api.requestJson(zStatementSummary, { url: '/statements/summary' });
    await unlinkedItems.saveValue(summary.unlinkedItems);
    return summary;
  }

  return {
    fetchSummary,
    fetchStatement: (id) => api.requestJson(zStatementDetail, { url: `/statements/${id}` }),
    listStatements: ({ year, cursor }) =>
      api.requestJson(zStatementListPage, { url: '/statements', params: { year, cursor } }),
    searchStatements: ({ query, cursor }) =>
      api.requestJson(zStatementListPage, {
        method: 'post',
        url: '/statements/search',
        data: { query, cursor },
      }),
    /** Returns the statement's PDF as a `file` of the media service. */
    getFile: (id) => ({ url: `/statements/${id}/file`, mediaType: MEDIA_TYPES.pdf }),
  };
}
