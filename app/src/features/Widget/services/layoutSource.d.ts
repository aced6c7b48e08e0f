/** A JavaScript expression whose value is `layoutFor` of `iosLayout.tsx`. */
declare const layoutSource: string;
export default layoutSource;
