export const MAX_CSV_MEGABYTES = 50;
export const MAX_CSV_READINGS = 300_000;
export const MAX_CSV_COLUMNS = 500;

export const TOO_MANY_READINGS = {
  code: "tooManyReadings",
  limit: MAX_CSV_READINGS,
};
