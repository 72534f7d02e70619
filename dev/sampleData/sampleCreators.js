import { createSampleHouse } from "./createSampleHouse";
import { createSampleHousehold } from "./createSampleHousehold";
import { createSampleLandlord } from "./createSampleLandlord";

export const SAMPLE_CREATORS = {
  household: createSampleHousehold,
  house: createSampleHouse,
  landlord: createSampleLandlord,
};
