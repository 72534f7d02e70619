module.exports = [
  {
    name: "app-render-error",
    // Meter detail throws without its route parameters.
    route: ["MeterDetail"],
  },
];
