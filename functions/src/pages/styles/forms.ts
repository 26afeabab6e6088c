import {MAX_PARTY_SIZE} from '@foyer/domain/model';

/** Shows the fields of as many people as the party size selects, with no script. */
const hiddenCompanionSelectors = Array.from(
  {length: MAX_PARTY_SIZE - 1},
  (_, index) =>
    `form:has(#partySize [value="${index + 1}"]:checked) .companion:nth-of-type(n+${index + 1})`,
).join(',');

export const formStyles = `
label,legend{display:block;padding:0;font-size:.875rem;font-weight:600}
label span{color:var(--textSecondary);font-weight:400}
input,select,textarea{display:block;width:100%;min-height:48px;margin-top:6px;padding:11px 14px;background:var(--surface);border:1px solid var(--inputBorder);border-radius:12px;color:inherit;font:inherit}
select{appearance:none;padding-right:40px;background:linear-gradient(45deg,#0000 36%,currentColor 42% 58%,#0000 64%) right 21px center/6px 6px no-repeat,linear-gradient(-45deg,#0000 36%,currentColor 42% 58%,#0000 64%) right 15px center/6px 6px no-repeat var(--surface);text-overflow:ellipsis}
textarea{resize:vertical}
input:focus-visible,select:focus-visible,textarea:focus-visible{outline-offset:-1px}
[aria-invalid]{border-color:var(--dangerText);box-shadow:0 0 0 1px var(--dangerText)}
.error{margin-top:6px;color:var(--dangerText);font-size:.875rem}
.companion{padding:12px 0 0;border:0;border-top:1px solid var(--border)}
.companion legend{padding-right:12px;font-size:1rem;font-weight:700}
${hiddenCompanionSelectors}{display:none}
.button{display:flex;align-items:center;justify-content:center;gap:8px;width:100%;min-height:52px;padding:8px 20px;background:var(--brand);border:0;border-radius:14px;color:var(--onBrand);font:inherit;font-weight:600;cursor:pointer;transition:filter .15s}
.button:hover{filter:brightness(1.05)}
.button:active{filter:brightness(.92)}
.outlined{background:none;border:1px solid var(--brandText);color:var(--brandText)}
.destructive{background:var(--refused);color:var(--onDark)}
summary::-webkit-details-marker{display:none}
details[open]>summary{margin-bottom:12px}`;
