import {DARK_COLOURS, LIGHT_COLOURS, type Colours} from '@foyer/domain/brand';
import {COVER_COLOURS} from '@foyer/domain/covers';

function declareColours(colours: Colours): string {
  return Object.entries(colours)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');
}

const coverTints = Object.entries(COVER_COLOURS)
  .map(([name, [, colour]]) => `.${name}{--tint:${colour}1a}`)
  .join('');

const toneRules = ['brand', 'info', 'success', 'danger']
  .map(
    tone =>
      `.${tone}-tone{background:var(--${tone}Tint);color:var(--${tone}Text)}`,
  )
  .join('');

/** Tokens, type, the page frame and the parts that every page uses. */
export const baseStyles = `
:root{color-scheme:light dark;${declareColours(LIGHT_COLOURS)}}
@media (prefers-color-scheme:dark){:root{${declareColours(DARK_COLOURS)}}}
${coverTints}
*{box-sizing:border-box;margin:0;min-width:0}
body{display:flex;flex-direction:column;min-height:100svh;background:var(--background);color:var(--text);font:1rem/1.5 -apple-system,Inter,"Segoe UI",Roboto,system-ui,sans-serif;overflow-wrap:anywhere;-webkit-text-size-adjust:100%}
main{flex:1;width:100%;max-width:1000px;margin:0 auto}
h1{font-size:min(1.75rem,40px);line-height:1.15;letter-spacing:-.02em}
h2{font-size:1.125rem;line-height:1.3;letter-spacing:-.01em}
a{color:inherit;text-decoration:none}
b{font-weight:600}
svg{flex:none}
:focus-visible{outline:2px solid var(--brandText);outline-offset:2px}
small,.secondary{color:var(--textSecondary)}
small{display:block;font-size:.875rem}
.caption{font-size:.75rem;font-weight:600;letter-spacing:.06em;text-transform:uppercase}
p,h1{text-wrap:pretty}
.card>.link:last-child,.card>details:last-child:not([open]){margin:-8px 0 -12px}
.prose{white-space:pre-line}
.stack,.column{display:flex;flex-direction:column;gap:16px}
.column{gap:24px}
.columns{display:grid;align-content:start;gap:24px;padding:20px}
.card{padding:20px;background:var(--surface);border:1px solid var(--border);border-radius:24px;box-shadow:0 8px 28px -16px #0003}
.row{display:flex;align-items:center;gap:12px}
.heading-row{flex-wrap:wrap;justify-content:space-between;row-gap:4px}
.grow{flex:1}
.tile{display:grid;flex:none;align-self:start;place-content:center;width:48px;height:48px;background:var(--surface);border:1px solid var(--border);border-radius:12px;color:var(--brandText);line-height:1.15;text-align:center}
.tile .caption{font-size:12px}
.tile b{color:var(--text);font-size:18px;font-weight:700}
.venue{display:flex;align-items:center;gap:4px}
.venue svg{color:var(--brandText)}
.chip{flex:none;max-width:100%;padding:4px 10px;border-radius:8px;font-size:.75rem;font-weight:600}
.notice{display:flex;gap:10px;padding:12px;border-radius:14px;font-size:.875rem}
.notice div{color:var(--text)}
.badge{display:grid;place-content:center;width:64px;height:64px;border-radius:50%}
${toneRules}
.neutral-tone{background:var(--surfaceMuted);color:var(--textSecondary)}
.outcome{display:grid;grid-template-columns:100%;justify-items:center;gap:8px;padding:8px 0;text-align:center;text-wrap:balance}
.outcome h2{margin-top:8px;font-size:min(1.5rem,36px)}
.hero{position:relative;isolation:isolate;display:flex;flex-direction:column;justify-content:end;gap:6px;min-height:260px;padding:72px 20px 20px;overflow:hidden;background:#222;color:var(--onDark)}
.hero img,.hero:before{position:absolute;inset:0;z-index:-2;width:100%;height:100%;object-fit:cover}
.hero:before{content:"";z-index:-1;background:linear-gradient(#0000 20%,#000b)}
.hero:has(.banner):before{background:linear-gradient(#0000 10%,#0008 55%,#000c)}
.hero.long-title:before{background:linear-gradient(#0006,#000c)}
.hero.long-title h1{font-size:clamp(min(1.25rem,30px),3.5vw,2rem);hyphens:auto}
.message-page{display:grid;place-content:center;justify-items:center;gap:12px;max-width:420px;padding:48px 20px;text-align:center}
.message-page svg{margin-bottom:12px;padding:28px;overflow:visible;background:var(--brandTint);border-radius:50%;color:var(--brand)}
footer{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:0 16px;width:100%;max-width:1000px;margin:0 auto;padding:8px 20px 20px;font-size:.875rem}
.wordmark{display:flex;align-items:center;gap:6px;min-height:44px;font-size:1.125rem;font-weight:700;letter-spacing:-.02em}
.wordmark svg{color:var(--brand)}
.link{display:flex;align-items:center;justify-content:center;gap:6px;min-height:44px;color:var(--brandText);font-size:.875rem;font-weight:600;text-align:center;cursor:pointer}
.link:hover,a.row:hover b{text-decoration:underline}
@media (max-width:359px){
.columns{padding-inline:16px}
.card{padding:16px}
.hero{min-height:200px;padding-inline:16px}
footer{padding-inline:16px}
}
@media (min-width:600px){
body{padding:32px 20px 0;background:linear-gradient(var(--tint),#0000 560px) no-repeat var(--background)}
main,footer{max-width:600px}
main>.hero{min-height:340px;padding:32px;border-radius:24px;box-shadow:0 24px 48px -28px #0008}
main>.hero h1{font-size:2.75rem}
.columns{padding:24px 0}
.card{padding:24px}
footer{padding-inline:0}
}
@media (min-width:900px){
main,footer{max-width:1000px}
.columns{grid-template-columns:1fr 420px;grid-template-rows:auto 1fr;align-items:start;gap:32px 48px;padding-top:32px}
#register{grid-area:1/2/3}
}`;
