import { consentStarter } from "./consent.js";
import { inspectionStarter } from "./inspection.js";

export const STARTERS = [inspectionStarter, consentStarter];
