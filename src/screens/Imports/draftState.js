/** The member's edits to a draft. Rows that share a date, or a date question, form a date group. */

const UNDATED_GROUP_KEY = '';

function getDateGroupKey({ result, dateOptions }) {
  return result.collectedOn ?? dateOptions.join();
}

export function createDraftState({ rows, labName }) {
  const groupsByKey = new Map(
    rows.map(row => [
      getDateGroupKey(row),
      {
        key: getDateGroupKey(row),
        date: row.result.collectedOn,
        options: row.dateOptions,
        isQuestion: row.result.collectedOn === null,
      },
    ]),
  );
  const blankGroup = { key: UNDATED_GROUP_KEY, date: null, options: [] };
  return {
    labName: labName ?? '',
    isEdited: false,
    dateGroups: rows.length > 0 ? [...groupsByKey.values()] : [blankGroup],
    rows: rows.map((row, id) => ({
      ...row,
      id,
      isIncluded: true,
      dateGroupKey: getDateGroupKey(row),
      reportedValue: row.result.rawValue,
    })),
  };
}

function changeResult(row, changes) {
  return { ...row, result: { ...row.result, ...changes } };
}

function setGroupDate(state, { key, date }) {
  return {
    dateGroups: state.dateGroups.map(group =>
      group.key === key ? { ...group, date } : group,
    ),
    rows: state.rows.map(row =>
      row.dateGroupKey === key
        ? changeResult(row, { collectedOn: date, collectedAt: null })
        : row,
    ),
  };
}

function updateRow(state, id, update) {
  return { rows: state.rows.map(row => (row.id === id ? update(row) : row)) };
}

/** Applies the editor's output. The server's flag described the earlier value, so it is cleared. */
function saveRow(state, { id, edits }) {
  const editedFields = {
    ...edits,
    flag: null,
    isCritical: false,
    questions: [],
    valueOptions: [],
    markerSuggestions: [],
    isIncluded: true,
  };
  if (id !== undefined) {
    return updateRow(state, id, row => ({ ...row, ...editedFields }));
  }
  const group = getSharedDateGroup(state);
  const row = {
    ...editedFields,
    id: state.rows.length,
    dateGroupKey: group?.key,
  };
  const collectedOn = group ? group.date : row.result.collectedOn;
  return { rows: [...state.rows, changeResult(row, { collectedOn })] };
}

const REDUCERS = {
  setGroupDate,
  saveRow,
  setLabName: (state, { labName }) => ({ labName }),
  toggleRow: (state, { id }) =>
    updateRow(state, id, row => ({ ...row, isIncluded: !row.isIncluded })),
  chooseValue: (state, { id, value }) =>
    updateRow(state, id, row => changeResult(row, { value, rawValue: '' })),
  chooseMarker: (state, { id, marker }) =>
    updateRow(state, id, row => ({
      ...changeResult(row, { markerCode: marker.code }),
      markerName: marker.name,
      flag: null,
      questions: [],
      markerSuggestions: [],
    })),
};

export function reduceDraft(state, action) {
  return { ...state, ...REDUCERS[action.type](state, action), isEdited: true };
}

/** Returns the one date group of a single-draw report, else undefined. */
export function getSharedDateGroup({ dateGroups }) {
  return dateGroups.length === 1 ? dateGroups[0] : undefined;
}

export function getIncludedRows({ rows }) {
  return rows.filter(row => row.isIncluded);
}

export function countOpenQuestions(state) {
  const rows = getIncludedRows(state);
  const undatedRows = rows.filter(row => !row.result.collectedOn);
  const valuelessRows = rows.filter(
    ({ result }) => result.value === null && result.textValue === null,
  );
  const undatedGroups = new Set(undatedRows.map(row => row.dateGroupKey));
  return undatedGroups.size + valuelessRows.length;
}

export function buildRequestBody(state) {
  return {
    labName: state.labName.trim() || null,
    results: getIncludedRows(state).map(row => row.result),
  };
}
