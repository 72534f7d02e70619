import "../../testing/mockDeviceModules";

import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { readProductionSources } from "../../testing/readProductionSources";
import { createDeviceServices } from "./createDeviceServices";

const fakeServices = createFakeServices();
const deviceServices = createDeviceServices();

/** Returns each `service.member` of the fakes that production code reads. Test controls are not among them. */
function listUsedMemberPaths() {
  const sourceText = readProductionSources().join("").replace(/\s+\./g, ".");
  return Object.entries(fakeServices)
    .flatMap(([serviceName, service]) =>
      Object.keys(service).map((member) => `${serviceName}.${member}`),
    )
    .filter((memberPath) => new RegExp(`${memberPath}\\b`).test(sourceText));
}

function getMemberType(services, memberPath) {
  const [serviceName, member] = memberPath.split(".");
  return typeof services[serviceName][member];
}

test("has a real service for every fake", () => {
  expect(Object.keys(deviceServices).sort()).toEqual(
    Object.keys(fakeServices).sort(),
  );
});

test.each(listUsedMemberPaths())("implements %s", (memberPath) => {
  expect(getMemberType(deviceServices, memberPath)).toBe(
    getMemberType(fakeServices, memberPath),
  );
});
