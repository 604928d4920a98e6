const { createHmac, randomUUID } = require('node:crypto');
const { callApi, expect } = require('./fixtures');

// The value in server/dev/environment.py.
const DEV_WEBHOOK_SECRET = 'development-only-webhook-secret0';

function buildObservation(collectedOn, { name, value, unit, low, high }) {
  const isText = typeof value === 'string';
  return {
    resourceType: 'Observation',
    id: randomUUID(),
    status: 'final',
    subject: { reference: 'Patient/member' },
    effectiveDateTime: collectedOn,
    code: { text: name },
    ...(isText ? { valueString: value } : { valueQuantity: { value, unit } }),
    ...(high && {
      referenceRange: [
        { low: { value: low, unit }, high: { value: high, unit } },
      ],
    }),
  };
}

/** Delivers `results`, each `{ name, value, unit, low, high }`, through the signed lab webhook. */
async function deliverReport(member, collectedOn, results) {
  const { patientIdentifier, dob } = await callApi('GET /profile', { member });
  const patient = {
    resourceType: 'Patient',
    id: 'member',
    identifier: [{ value: patientIdentifier }],
    birthDate: dob,
  };
  const resources = [
    patient,
    ...results.map(result => buildObservation(collectedOn, result)),
  ];
  const body = JSON.stringify({
    resourceType: 'Bundle',
    type: 'collection',
    entry: resources.map(resource => ({ resource })),
  });
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', DEV_WEBHOOK_SECRET)
    .update(`${timestamp}.${body}`)
    .digest('hex');
  const response = await fetch(
    `${process.env.E2E_API_URL}/webhooks/lab/results`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/fhir+json',
        'X-Lab-Timestamp': timestamp,
        'X-Lab-Signature': `sha256=${signature}`,
      },
      body,
    },
  );
  expect(response.ok, await response.text()).toBe(true);
}

module.exports = { deliverReport };
