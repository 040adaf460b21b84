import { api, type QuoteRequest, type QuoteTerms } from './generated';

const quoteEstimatesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A quote that is only displayed while the user types. The review requests its own. */
    getQuoteEstimate: build.query<QuoteTerms, QuoteRequest>({
      query: (body) => ({ url: '/quotes', method: 'POST', body }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetQuoteEstimateQuery } = quoteEstimatesApi;
