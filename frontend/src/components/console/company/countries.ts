import { getCountryCodes } from "@handtrail/domain";
import type { Option } from "../../Chips";

// eslint-disable-next-line no-restricted-properties -- The console runs only in a browser.
const regionNames = new Intl.DisplayNames("en", { type: "region" });

export function getCountryName(countryCode: string): string {
  return regionNames.of(countryCode) ?? countryCode;
}

export const COUNTRY_OPTIONS: Option<string>[] = getCountryCodes()
  .map((countryCode) => ({ value: countryCode, label: getCountryName(countryCode) }))
  .sort((a, b) => a.label.localeCompare(b.label, "en"));
