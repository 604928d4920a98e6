const { callApi, createMember, openApp } = require('./fixtures');

function getDraftText(review) {
  return review.draft.text.map(segment => segment.text).join('');
}

/** Tests share one queue, so this searches it from the newest item. */
async function findReview(
  clinician,
  member,
  { section = 'held', draftText = '' } = {},
) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const query = new URLSearchParams({ section, ...(cursor && { cursor }) });
    const page = await callApi(`GET /reviews?${query}`, { member: clinician });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  for (const { id } of items.reverse()) {
    const review = await callApi(`GET /reviews/${id}`, { member: clinician });
    if (
      review.member.email === member.email &&
      getDraftText(review).includes(draftText)
    ) {
      return review;
    }
  }
  throw new Error(`Section ${section} has no item for ${member.email}.`);
}

/** Opens the member's held item as a new clinician, in a second browser context. */
async function openReviewOf(member, memberPage, options) {
  const clinician = await createMember('clinician');
  const review = await findReview(clinician, member, options);
  const clinicianPage = await memberPage.context().browser().newPage({
    baseURL: process.env.E2E_PREVIEW_URL,
    viewport: memberPage.viewportSize(),
  });
  memberPage.once('close', () => clinicianPage.close());
  await openApp(clinicianPage, clinician, `reviews/${review.id}`);
  return { clinicianPage, review };
}

module.exports = { findReview, getDraftText, openReviewOf };
