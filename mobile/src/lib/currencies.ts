/** ISO 4217's currencies by the decimals of their minor unit, without its codes for funds, metals and tests. */
const CODES_BY_DECIMALS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF
    CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF
    IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR
    MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD
    SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG
    YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

/** Units of account. They are not offered, but a ledger kept in one has its decimals. */
const FUNDS: [string, number][] = [
  ['UYI', 0],
  ['CLF', 4],
  ['UYW', 4],
];

const CURRENCIES = Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
  codes.split(/\s+/).map((code): [string, number] => [code, Number(decimals)]),
);
const DECIMALS = new Map([...CURRENCIES, ...FUNDS]);

/** In alphabetical order. */
export const CURRENCY_CODES: readonly string[] = CURRENCIES.map(([code]) => code).sort();

export const isCurrency = (code: string): boolean => CURRENCY_CODES.includes(code);

/** 2 for USD, 0 for JPY, 3 for KWD, and 2 for a code that is not listed. Never from `Intl`, whose answer varies. */
export function minorUnits(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}
