/** Widths of the result column, in digits. A page takes the first that fits. */
export const RESULT_WIDTHS = [7, 9, 11, 13, 16, 20, 24, 30];

const LIGHT = `--accent:#7c3aed;--page:#f8fafc;--shape:#f0ebfc;--paper:#fff;
--text:#0f172a;--muted:#475569;--border:#e2e8f0;--alarm:#b91c1c;
--yellow:#fef9c3;--green:#dcfce7;--red:#fee2e2;--blue:#dbeafe`;

const DARK = `--accent:#c084fc;--page:#0f172a;--shape:#1b1d39;--paper:#172033;
--text:#e2e8f0;--muted:#94a3b8;--border:#334155;--alarm:#f87171;
--yellow:#383009;--green:#0f3523;--red:#4a1a20;--blue:#16305e`;

const PAGE = `
*{box-sizing:border-box;margin:0;padding:0}
html{color-scheme:light dark;-webkit-text-size-adjust:100%;text-size-adjust:100%}
body{background:var(--page);color:var(--text);overflow-wrap:anywhere;
font:1rem/1.4 Inter,system-ui,-apple-system,"Segoe UI",Roboto,sans-serif}
body::before,body::after{content:"";position:fixed;z-index:-1;width:min(70vw,30rem);
height:14rem;border-radius:6rem;background:var(--shape)}
body::before{top:-6rem;right:-3rem;transform:rotate(8deg)}
body::after{bottom:-6rem;left:-3rem;transform:rotate(-6deg)}
main{max-width:30rem;margin:auto;padding:clamp(24px,5vw,56px) 16px 24px}
h1{margin:6px 0;font-size:1.625rem;line-height:1.25;letter-spacing:-.01em;text-align:left}
header p,small,.label,.comment{font-size:.8125rem;color:var(--muted)}
.summary{display:flex;flex-wrap:wrap;justify-content:space-between;align-items:baseline;gap:0 12px;margin-top:10px;font-size:1rem}
.summary b{font-size:1.75rem;color:var(--text)}
nav{display:flex;flex-wrap:wrap;gap:8px;padding:12px 0}
nav.pinned{position:sticky;bottom:0;background:var(--page)}
nav a{flex:1 1 auto;padding:11px 10px;border:2px solid var(--accent);border-radius:12px;
background:var(--accent);color:var(--page);font-weight:600;text-align:center;text-decoration:none}
nav a+a{background:var(--page);color:var(--accent)}
nav a:active{filter:brightness(.88)}
nav a:focus-visible{outline:2px solid var(--text);outline-offset:2px}`;

// A row is a wrapping flex line: a result that can't stand beside its operand
// drops below it whole, where a table would cut or break the figure.
const TAPE = `
.paper{margin-top:12px;overflow:hidden;border:1px solid var(--border);border-radius:12px;
background:var(--paper);list-style:none}
p.paper{padding:24px 16px;color:var(--muted)}
li{position:relative;display:flex;flex-wrap:wrap;align-items:baseline;justify-content:flex-end;
gap:0 1rem;padding:9px 14px 9px 2.25rem;break-inside:avoid}
.operator{position:absolute;left:.875rem;line-height:1.575rem;color:var(--accent);font-weight:700}
.operand,.result,.summary b{direction:ltr;unicode-bidi:isolate-override;text-align:right;font-variant-numeric:tabular-nums}
.operand,.label{flex:1 1 auto}
.operand{font-size:1.125rem}
.operand small{display:inline-block;unicode-bidi:isolate-override}
.result{color:var(--muted)}
.line .result::before{content:""/"makes"}
.total,.subtotal{border-top:1px solid var(--text);break-before:avoid}
.total .result,.subtotal .result{min-width:0;font-size:1.125rem;font-weight:700;color:var(--text)}
.total+li{margin-top:8px}
.comment,.reason{flex:0 0 100%;overflow:hidden;white-space:pre-wrap;font-size:.8125rem}
.alarming .result,.reason,.summary.alarming b{color:var(--alarm)}
.unseen{position:absolute;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)}
.yellow{background:var(--yellow)}.green{background:var(--green)}
.red{background:var(--red)}.blue{background:var(--blue)}
${RESULT_WIDTHS.map((width) => `:where(.w${width}) .result{min-width:min(${width}ch,100%)}`).join("")}`;

const PRINT = `
@page{margin:16mm}
@media print{
html{font-size:13px;color-scheme:light}
body{background:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body::before,body::after,nav,#access{display:none}
main{max-width:36rem;padding:0}
.paper{overflow:visible;border-width:1px 0;border-radius:0}
li{padding-block:5px}
.line{border-top:1px solid var(--border)}
}`;

/** The same for every page, so that the relay can allow it by its hash. */
export const PAGE_STYLE = `:root{${LIGHT}}
@media screen and (prefers-color-scheme:dark){:root{${DARK}}}${PAGE}${TAPE}${PRINT}`;
