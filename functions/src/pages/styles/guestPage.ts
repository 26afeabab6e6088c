export const guestPageStyles = `
.ticket{--notch:var(--border);padding:0;overflow:hidden}
.ticket .hero{min-height:168px;padding-top:56px}
.ticket h1{font-size:min(1.5rem,36px)}
.ticket .hero.long-title h1{font-size:min(1.125rem,28px)}
.ticket .summary{font-size:.875rem}
.ticket dl{position:relative;display:flex;flex-wrap:wrap;gap:8px min(24px,5vw);padding:16px min(20px,5vw);border-bottom:2px dashed var(--border)}
.ticket dl:before,.ticket dl:after{content:"";position:absolute;bottom:-13px;left:-12px;width:24px;height:24px;background:var(--notch);border-radius:50%}
.ticket dl:after{left:auto;right:-12px}
.ticket dl>:first-child{flex-grow:1}
.ticket dd{font-size:1.75rem;font-weight:700;line-height:2.125rem;letter-spacing:-.02em}
.ticket dd.text{padding-top:6px;font-size:1.125rem;line-height:1.3}
.ticket .outcome{padding:20px}
.qr-code{width:264px;max-width:100%;border-radius:16px;overflow:hidden}
.qr-code svg{display:block}
.actions{display:flex;flex-wrap:wrap;gap:8px}
.actions a{position:relative;display:grid;flex:1 1 5rem;align-content:start;justify-items:center;gap:4px;padding:12px 4px 10px;background:var(--surface);border:1px solid var(--border);border-radius:16px;font-size:.75rem;font-weight:600;line-height:1.3;text-align:center;overflow-wrap:normal}
.actions:has(a:nth-child(4)) a{display:flex;flex-basis:max(40%,8.5rem);align-items:center;gap:8px;min-height:52px;padding:8px 0 8px min(16px,3vw);font-size:.8125rem;text-align:start}
.actions svg,.file>svg:first-child{color:var(--brandText)}
.actions a:hover,.actions a:active,.file:hover,.file:active{background:var(--brandTint)}
.unread-count{position:absolute;top:-6px;right:-4px;min-width:20px;padding:0 5px;background:var(--refused);border-radius:10px;color:var(--onDark);font-size:12px;line-height:20px;text-align:center}
button.link{align-self:start;margin-block:-8px;padding:0 4px;background:none;border:0;font-family:inherit}
.danger-link{color:var(--dangerText)}
.card>details.divided:last-child{margin-top:0;padding-top:8px;border-top:1px solid var(--border)}
section{scroll-margin-top:20px}
section.stack{gap:12px}
.list{display:grid;gap:8px;padding:0;list-style:none}
.file{padding:12px 16px;background:var(--surface);border:1px solid var(--border);border-radius:18px}
.plan{width:100%;max-height:440px;background:var(--canvas);border:1px solid var(--border);border-radius:18px;font-weight:600;text-anchor:middle}
.plan text{fill:var(--text);dominant-baseline:central}
.plan .table{fill:var(--surface);stroke:var(--canvasLine);stroke-width:2}
.plan .landmark{fill:none;stroke-width:1.5;stroke:var(--inputBorder);stroke-dasharray:8 6}
.plan .seats{stroke:var(--canvasLine);stroke-linecap:round}
.plan .own-table{fill:var(--brandTint);stroke:var(--brand);stroke-width:3;vector-effect:non-scaling-stroke}
.plan .own-seat circle{fill:var(--brand)}
.plan .own-seat text{fill:var(--onBrand)}
.bubble{justify-self:start;max-width:85%;padding:10px 14px;background:var(--surfaceMuted);border-radius:18px 18px 18px 4px}
.bubble.own{justify-self:end;background:var(--brandTint);border-radius:18px 18px 4px}
.bubble small{font-size:.75rem}
#compose{scroll-margin-top:50vh}
.answers{display:grid;gap:12px}
@media (prefers-color-scheme:dark){.ticket{--notch:var(--background)}}
@media (min-width:900px){
.guest-columns{grid-template:auto/420px 1fr;padding-top:8px}
}
@media (min-width:900px) and (min-height:760px){
.guest-columns>:first-child{position:sticky;top:32px}
}
@media print{
.guest-columns>:last-child,.actions,footer,form,details{display:none}
.ticket{max-width:400px;print-color-adjust:exact}
}`;
