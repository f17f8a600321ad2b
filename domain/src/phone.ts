import { getCountries, isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";
import { lineField } from "./fields";
import { refuseField } from "./refusal";

export const BAD_PHONE = "Enter a valid phone number, with its country code if it is from abroad.";

/** Returns every ISO 3166 code that `countryField` accepts. */
export function getCountryCodes(): string[] {
  return getCountries();
}

export const countryField = z
  .string("Choose a country.")
  .trim()
  .toUpperCase()
  .refine(
    (code): boolean => isSupportedCountry(code),
    "Use a two-letter country code, such as GB or US.",
  );

/** A phone number as typed. Which number it is depends on the site's country: see `readPhone`. */
export const typedPhoneField = lineField(40);

/** The international form of a number, or null if it is not a valid one. */
export function readPhone(typed: string, country?: string): string | null {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const number = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  return number?.isValid() ? number.number : null;
}

export function requirePhone(field: string, typed: string, country: string): string {
  return readPhone(typed, country) ?? refuseField(field, BAD_PHONE);
}
