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
const ABBREVIATIONS = `RM Rs Re Rp R kr zł Kč Ft lei Fr SFr TL Ksh USh TSh Tk RMB
NIS Dh Dhs din kn KM Bs Gs S/ CFA FCFA euro euros лв руб р грн дин ден 円 元 원 đ
रु ر.س د.إ ج.م د.ك ر.ق ر.ع د.ب د.أ د.م`;

const NAMES = new Set(`${CODES} ${ABBREVIATIONS}`.toLowerCase().split(/\s+/));

/** `€`, `US$`, `EUR`, `Rs.` and the like. */
export const isCurrency = (text: string): boolean =>
  /^([A-Z]{0,3}\p{Sc}|\$\s?[A-Z]{2,3})$/u.test(text) ||
  NAMES.has(text.toLowerCase().replace(/\.$/, ""));
