const { array, number, object, string } = require("yup");

const MAX_PUSH_RECORD_COUNT = 200;
const MAX_CIPHERTEXT_LENGTH = 8192;

// `id` and `keyId` become path segments, and the Admin SDK ignores the rules.
const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,63}$/;
const KEY_ID_PATTERN = /^[0-9a-f]{32}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

const keyId = string().required().matches(KEY_ID_PATTERN);
const revision = number()
  .required()
  .integer()
  .min(0)
  .max(Number.MAX_SAFE_INTEGER);

const recordSchema = object({
  id: string().required().matches(ID_PATTERN),
  updatedAt: string().required().matches(TIMESTAMP_PATTERN),
  formatVersion: number().required().integer().min(1).max(1000),
  ciphertext: string()
    .required()
    .max(MAX_CIPHERTEXT_LENGTH)
    .matches(BASE64_PATTERN),
})
  .required()
  .noUnknown();

const emptySchema = object({}).required().noUnknown();

const pullSchema = object({ keyId, sinceRevision: revision })
  .required()
  .noUnknown();

const resetSchema = object({ keyId }).required().noUnknown();

/** Yup validates every element of an array that is too long, so the length has its own schema. */
const pushSchema = object({
  keyId,
  baseRevision: revision,
  records: array().required().max(MAX_PUSH_RECORD_COUNT),
})
  .required()
  .noUnknown();

const pushRecordsSchema = object({
  records: array(recordSchema).test(
    "uniqueIds",
    (records) =>
      new Set(records.map((record) => record?.id)).size === records.length,
  ),
});

module.exports = {
  emptySchema,
  pullSchema,
  pushRecordsSchema,
  pushSchema,
  resetSchema,
};
