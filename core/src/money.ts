// Fixed here because Intl reports cash usage, which varies by runtime: 0 digits for HUF, which processors charge with 2.
const CURRENCIES_BY_DIGIT_COUNT = [
  {
    digitCount: 0,
    currencies:
      "BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF",
  },
  { digitCount: 3, currencies: "BHD IQD JOD KWD LYD OMR TND" },
  { digitCount: 4, currencies: "CLF" },
];

/** Returns the number of minor-unit digits with which the processor reads `currency`: 2 for USD, 0 for JPY. */
export function getFractionDigitCount(currency: string): number {
  return (
    CURRENCIES_BY_DIGIT_COUNT.find(({ currencies }) =>
      currencies.includes(currency),
    )?.digitCount ?? 2
  );
}

const currencyFormats: Record<string, Intl.NumberFormat> = {};

function getCurrencyFormat(currency: string): Intl.NumberFormat {
  const digitCount = getFractionDigitCount(currency);
  return (currencyFormats[currency] ??= new Intl.NumberFormat("en-US", {
    style: "currency",
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }));
}

/** Formats `amountCents`, in minor units of `currency`, as "$15.00". */
export function formatMoney(amountCents: number, currency: string): string {
  return getCurrencyFormat(currency).format(
    amountCents / 10 ** getFractionDigitCount(currency),
  );
}

/** Formats `amountCents` with no symbol or grouping, as "15.00", for inputs and spreadsheets. */
export function formatDecimalAmount(
  amountCents: number,
  currency: string,
): string {
  const digitCount = getFractionDigitCount(currency);
  return (amountCents / 10 ** digitCount).toFixed(digitCount);
}

/** Parses "15", "15.5" or "15,50" into minor units. Returns null for any other text, including the ambiguous "1,500". */
export function parseDecimalAmount(
  text: string,
  currency: string,
): number | null {
  const digitCount = getFractionDigitCount(currency);
  const [, integerPart, fractionPart = ""] =
    /^(\d{1,9})(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (integerPart === undefined || fractionPart.length > digitCount)
    return null;
  return Number(integerPart + fractionPart.padEnd(digitCount, "0"));
}
