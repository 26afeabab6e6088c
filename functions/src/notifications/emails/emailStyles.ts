import {
  DARK_COLOURS as dark,
  LIGHT_COLOURS as light,
} from '@foyer/domain/brand';

const FONT_FAMILY =
  "-apple-system,'Segoe UI',Roboto,Inter,Helvetica,Arial,sans-serif";
const BORDER = `1px solid ${light.border}`;

/** Inline, because many mail clients drop style sheets. */
export const styles = {
  body: `margin:0;padding:24px 12px;background:${light.canvas};color:${light.text};font:16px/1.5 ${FONT_FAMILY}`,
  column: 'max-width:520px;margin:0 auto;word-break:break-word',
  wordmark: `padding:0 4px 14px;color:${light.brandText};font-size:22px;font-weight:700;letter-spacing:-0.5px`,
  card: `background:${light.surface};border:${BORDER};border-radius:24px;overflow:hidden`,
  cover: 'display:block;width:100%;height:auto;border-radius:23px 23px 0 0',
  content: 'padding:24px 20px 20px',
  preheader: 'display:none;max-height:0;overflow:hidden',
  overline: `margin:0 0 4px;color:${light.brandText};font-weight:600`,
  heading:
    'margin:0 0 16px;font-size:28px;line-height:1.15;letter-spacing:-0.5px',
  longHeading: 'margin:0 0 16px;font-size:20px;line-height:1.3',
  paragraph: 'margin:0 0 8px',
  quote: `margin:12px 0 0;padding:14px 16px;background:${light.brandTint};border-radius:4px 18px 18px 18px`,
  ticket: `margin-top:8px;border:${BORDER};border-radius:18px`,
  ticketFields: 'padding:6px 0 12px 16px',
  // Inline blocks wrap below a long name; table cells would compress it.
  ticketField: 'display:inline-block;padding:8px 16px 0 0;vertical-align:top',
  ticketGuest: 'display:inline-block;min-width:46%;vertical-align:top',
  ticketSeat: 'display:inline-block;vertical-align:top',
  caption: `color:${light.textSecondary};font-size:12px;font-weight:600;letter-spacing:0.6px;text-transform:uppercase`,
  ticketText: 'padding-top:5px;font-size:17px;font-weight:700;line-height:1.3',
  ticketValue: 'font-size:24px;font-weight:700;line-height:1.25',
  ticketCode: `padding:12px;border-top:2px dashed ${light.border};text-align:center`,
  qrCode: 'max-width:100%;height:auto;border-radius:12px;vertical-align:middle',
  action: 'margin-top:16px',
  // Outlook ignores a link's padding, so the cell has the fill.
  actionCell: `background:${light.brand};border-radius:14px;text-align:center;mso-padding-alt:14px 16px`,
  actionLink: `display:block;padding:14px 16px;color:${light.onBrand};font-weight:600;text-decoration:none`,
  details: 'margin-top:16px',
  detailCaption: `width:60px;padding:12px 0;border-top:${BORDER};color:${light.textSecondary};font-size:14px;line-height:24px;vertical-align:top`,
  detailValue: `padding:12px 0;border-top:${BORDER}`,
  detailLine: `color:${light.textSecondary};font-size:14px`,
  footnote: `margin:16px 4px 0;color:${light.textSecondary};font-size:12px`,
};

export const DARK_STYLESHEET = `@media (prefers-color-scheme:dark){
.page{background:${dark.background}!important;color:${dark.text}!important}
.card{background:${dark.surface}!important}
.border{border-color:${dark.border}!important}
.secondary{color:${dark.textSecondary}!important}
.brand{color:${dark.brandText}!important}
.quote{background:${dark.brandTint}!important}
}`;
