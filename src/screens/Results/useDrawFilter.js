import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resultsApi, useGetBiomarkersQuery } from '../../api/results';
import {
  ALL_FILTER,
  applyFilter,
  createSearchMatcher,
  filterResults,
  listResultsOutsideDraw,
} from './resultFilters';

/** A draw's chip filter and search, and the sections that they leave. `searchText` is null when closed. */
export function useDrawFilter(draw) {
  const { t } = useTranslation('results');
  const [filter, setFilter] = useState(ALL_FILTER);
  const [searchText, setSearchText] = useState(null);
  const { data: biomarkers } = useGetBiomarkersQuery(undefined, {
    skip: searchText === null,
  });
  const { data: histories } =
    resultsApi.endpoints.getMarkerHistories.useQueryState();

  function searchSections() {
    const otherDraws = {
      code: 'otherDraws',
      name: t('filter.otherDraws'),
      showsDates: true,
      results: listResultsOutsideDraw(histories?.items ?? [], draw),
    };
    return filterResults(
      [...draw.sections, otherDraws],
      createSearchMatcher(searchText, biomarkers?.items),
    );
  }

  const isSearching = Boolean(searchText?.trim());
  return {
    filter,
    setFilter,
    searchText,
    setSearchText,
    isSearching,
    sections: isSearching
      ? searchSections()
      : applyFilter(draw.sections, searchText === null ? filter : ALL_FILTER),
    reset() {
      setFilter(ALL_FILTER);
      setSearchText(null);
    },
  };
}
