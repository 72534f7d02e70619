import account from "./account.json";
import backup from "./backup.json";
import bin from "./bin.json";
import camera from "./camera.json";
import common from "./common.json";
import csv from "./csv.json";
import detail from "./detail.json";
import forecast from "./forecast.json";
import history from "./history.json";
import home from "./home.json";
import legal from "./legal.json";
import meters from "./meters.json";
import onboarding from "./onboarding.json";
import pro from "./pro.json";
import properties from "./properties.json";
import readings from "./readings.json";
import recovery from "./recovery.json";
import reminders from "./reminders.json";
import reports from "./reports.json";
import settings from "./settings.json";
import tariffs from "./tariffs.json";
import widget from "./widget.json";

export default {
  account,
  backup,
  bin,
  camera,
  common,
  csv,
  detail,
  forecast,
  history,
  home,
  legal,
  meters,
  onboarding,
  pro,
  properties,
  readings,
  recovery,
  reminders,
  reports,
  settings,
  tariffs,
  widget,
};
