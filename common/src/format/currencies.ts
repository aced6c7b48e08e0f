/** ISO 4217 codes, with recently withdrawn ones that old invoices still use. */
const CODES = `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD
BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP CNH CNY COP CRC CUP CVE CZK DJF
DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HRK
HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT
LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN
NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR
SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY
TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW
ZWG`;

/**
 * Letters that receipts print in place of a sign. `K`, `M`, `L`, `CR` and `DR`
 * are left out: they scale an amount or turn its sign.
 */
const ABBREVIATIONS = `RM rm Rs rs RS Re Rp R kr Kr zł Kč Ft lei Fr fr SFr TL Ksh KSh
USh TSh Tk RMB NIS Dh Dhs din kn KM Bs Gs S/ CFA FCFA usd eur Eur gbp inr chf cad
aud euro Euro euros лв руб р грн дин ден 円 元 원 đ रु ر.س د.إ ج.م د.ك ر.ق ر.ع د.ب
د.أ د.م`;

/** What tells one dollar, pound or yen from another: `US$`, `£GB`. */
const COUNTRIES = "US CA C AU A NZ HK S SG NT R MX GB UK E CN JP";

// Case matters: "Top 10" and "5 km" are not amounts.
const NAMES = new Set(`${CODES} ${ABBREVIATIONS}`.split(/\s+/));
const SIGN_QUALIFIERS = new Set(["", ...`${CODES} ${COUNTRIES}`.split(/\s+/)]);

/** Cents, mills and pfennigs: 99¢ is not 99. */
const SUBUNIT_SIGN = /[¢￠₥₰]/;

/** `€`, `US$`, `EUR`, `Rs.` and the like. */
export const isCurrency = (text: string): boolean =>
  /\p{Sc}/u.test(text) && !SUBUNIT_SIGN.test(text)
    ? SIGN_QUALIFIERS.has(text.replace(/\p{Sc}/u, "").trim())
    : NAMES.has(text.replace(/\.$/, ""));
